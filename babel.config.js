module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), which the app uses to keep heavy libraries out of start-up.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
