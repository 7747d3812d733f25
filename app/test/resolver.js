const resolveModule = require("react-native-worklets/jest/resolver.js");

const REACT_NATIVE_IMPORT = /(^|node_modules\/)react-native\/?$/;
const FRAMEWORK_DIRECTORY = /node_modules\/(uniwind|react-native|@react-native|jest-expo)(\/|$)/;

/** Resolves `react-native` to uniwind's components, as uniwind's Metro integration does. */
module.exports = function resolveWithUniwind(request, options) {
    if (REACT_NATIVE_IMPORT.test(request) && !FRAMEWORK_DIRECTORY.test(options.basedir)) {
        return resolveModule("uniwind/components", { ...options, conditions: ["react-native"] });
    }
    return resolveModule(request, options);
};
