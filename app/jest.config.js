const preset = require("jest-expo/jest-preset");

function createProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        resolver: "./test/resolver.js",
        setupFiles: ["react-native-gesture-handler/jestSetup"],
        setupFilesAfterEnv: ["./test/setup.js"],
        moduleNameMapper: {
            "\\.css$": "<rootDir>/test/styles.generated.js",
            // Metro bundles the source too. The worklets of the CommonJS build capture all of react-native.
            "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
        },
        transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
        transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
            pattern.replace("(.pnpm|", "(.pnpm|uniwind|lucide-react-native|@gorhom|"),
        ),
    };
}

module.exports = {
    projects: ["android", "ios"].map(createProject),
    globalSetup: "./test/buildStyles.js",
    testTimeout: 120_000,
    workerIdleMemoryLimit: "1500MB",
};
