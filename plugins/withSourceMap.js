const { withXcodeProject } = require('expo/config-plugins');

// With a source map to write them to, Hermes leaves its line tables out of the bytecode. Android does so by default.
module.exports = function withSourceMap(config) {
  return withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(DERIVED_FILE_DIR)/main.jsbundle.map"', 'Release');
    return mod;
  });
};
