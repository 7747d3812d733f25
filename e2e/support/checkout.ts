import type { Locator } from "@playwright/test";

/** Clicks `opener`, then presses `action` on the payment page that it opens. */
export async function completeCheckout(
    opener: Locator,
    action: "Pay" | "Decline" | "Leave pending",
): Promise<void> {
    const [popup] = await Promise.all([opener.page().waitForEvent("popup"), opener.click()]);
    await Promise.all([
        popup.waitForEvent("close"),
        // The page closes itself, so there is no navigation to wait for.
        popup.getByRole("button", { name: action, exact: true }).click({ noWaitAfter: true }),
    ]);
}
