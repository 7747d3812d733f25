const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const config = getDefaultConfig(__dirname);
// Each module runs at its first use instead of at startup.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withUniwindConfig(config, {
    cssEntryFile: "../../app/global.css",
    dtsFile: "../../app/uniwind-types.d.ts",
});
