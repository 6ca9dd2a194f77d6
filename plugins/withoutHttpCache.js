const { withKotlinAtLaunch, withSwiftAtLaunch } = require('./launchCode');

const TAG = 'without-http-cache';

// A cached request holds the key in its URL. iOS has no per-request switch that JavaScript can reach, so its
// cache is taken away. Both platforms also drop what version 1.0.0 let them store.
module.exports = function withoutHttpCache(config) {
  const withIos = withSwiftAtLaunch(config, TAG, [
    'URLCache.shared.removeAllCachedResponses()',
    'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, diskPath: nil)',
    'HTTPCookieStorage.shared.removeCookies(since: Date.distantPast)',
  ]);
  return withKotlinAtLaunch(withIos, TAG, ['java.io.File(cacheDir, "http-cache").deleteRecursively()']);
};
