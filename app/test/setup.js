/* global beforeEach */
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-localization", () => ({ useLocales: () => [{ languageCode: "en" }] }));

// The default of 1 s is shorter than the first render, which loads modules lazily.
require("@testing-library/react-native").configure({ asyncUtilTimeout: 20_000 });

// A pending five-minute cache timer would otherwise keep the Jest process alive.
require("@tanstack/react-query").timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout: (timer) => clearTimeout(timer),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
    clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
    await require("@react-native-async-storage/async-storage").clear();
    require("@tanstack/react-query").onlineManager.setOnline(true);
});
