import { PAYMENT_RETURN_URL } from "@seedhi/core/api/payments";
import { openAuthSessionAsync } from "expo-web-browser";

export interface PaymentPage {
    /** Resolves when the user is back in the app. Only the server knows whether they paid. */
    openCheckout(checkoutUrl: string): Promise<void>;
}

export const devicePaymentPage: PaymentPage = {
    async openCheckout(checkoutUrl) {
        // `openBrowserAsync` would resolve at once on Android and stay open after the redirect on
        // iOS. An ephemeral session avoids the iOS prompt about signing in to the partner's site.
        await openAuthSessionAsync(checkoutUrl, PAYMENT_RETURN_URL, {
            preferEphemeralSession: true,
        });
    },
};
