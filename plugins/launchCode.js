const { CodeGenerator, withAppDelegate, withMainApplication } = require('expo/config-plugins');

/** Adds tagged lines above `anchor`. A later prebuild replaces them, and a missing anchor stops the build. */
const adding = (tag, anchor, lines) => (mod) => {
  const newSrc = lines.map((line) => `    ${line}`).join('\n');
  const options = { src: mod.modResults.contents, newSrc, tag, anchor, offset: 0, comment: '    //' };
  mod.modResults.contents = CodeGenerator.mergeContents(options).contents;
  return mod;
};

exports.withSwiftAtLaunch = (config, tag, lines) =>
  withAppDelegate(config, adding(tag, /let delegate = ReactNativeDelegate\(\)/, lines));

exports.withKotlinAtLaunch = (config, tag, lines) =>
  withMainApplication(config, adding(tag, /loadReactNative\(this\)/, lines));
