const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

module.exports = withUniwindConfig(getDefaultConfig(__dirname), {
    cssEntryFile: "../../app/global.css",
    dtsFile: "../../app/uniwind-types.d.ts",
});
