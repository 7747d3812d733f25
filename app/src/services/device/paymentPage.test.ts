import { AppState, Linking, Platform } from "react-native";

const CHECKOUT_URL = "https://payments.example/checkout/1";

// Only the native module is replaced, so the library's own handling of each platform runs.
const nativeBrowser = { openBrowserAsync: jest.fn(), openAuthSessionAsync: jest.fn() };
jest.spyOn(jest.requireMock("expo-modules-core"), "requireNativeModule").mockReturnValueOnce(
    nativeBrowser,
);
const { devicePaymentPage } = jest.requireActual("./paymentPage");

if (Platform.OS === "ios") {
    test("the page opens in an ephemeral session that ends at the app's scheme", async () => {
        await devicePaymentPage.openCheckout(CHECKOUT_URL);
        expect(nativeBrowser.openAuthSessionAsync).toHaveBeenCalledWith(
            CHECKOUT_URL,
            "seedhi://payment-return",
            expect.objectContaining({ preferEphemeralSession: true }),
        );
    });
} else {
    test.each([
        ["the user closes the tab", AppState, "active"],
        ["the page redirects to the app", Linking, { url: "seedhi://payment-return" }],
    ])("the checkout lasts until %s", async (_name, emitter, event) => {
        nativeBrowser.openBrowserAsync.mockResolvedValue({ type: "opened" });
        const onReturn = jest.fn();
        const checkout = devicePaymentPage.openCheckout(CHECKOUT_URL).then(onReturn);
        await new Promise((resolve) => setTimeout(resolve));
        expect(onReturn).not.toHaveBeenCalled();

        const [, emitEvent] = emitter.addEventListener.mock.lastCall;
        emitEvent(event);
        await checkout;
        expect(onReturn).toHaveBeenCalled();
    });
}
