import type { PaymentPage } from "@seedhi/app/src/services/device/paymentPage";

/** The app stays usable beside the popup, so this resolves at once, even if it was blocked. */
export const browserPaymentPage: PaymentPage = {
    openCheckout(checkoutUrl) {
        window.open(checkoutUrl, "seedhi-checkout", "popup,width=420,height=640");
        return Promise.resolve();
    },
};
