const { withSwiftAtLaunch } = require('./launchCode');

// Under the scene life cycle, React Native starts when a scene connects. A launch for a background check has no
// scene, so its task would wait for JavaScript that never runs. A scene that connects later reuses this runtime.
module.exports = function withBackgroundLaunch(config) {
  return withSwiftAtLaunch(config, 'background-launch', [
    'DispatchQueue.main.asyncAfter(deadline: .now() + 2) {',
    '  if UIApplication.shared.connectedScenes.isEmpty {',
    '    self.reactNativeFactory?.startReactNative(withModuleName: "main", in: nil, launchOptions: nil)',
    '  }',
    '}',
  ]);
};
