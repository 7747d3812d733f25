import { getHealthReportEndpoint } from "@seedhi/core/api/healthReport";
import { addCalendarDays, getIndianDate } from "@seedhi/core/rules/calendar";
import { updateLocalSubscription } from "@seedhi/dev-app/localSubscriptionService";
import { fixedPendingCharge } from "@seedhi/dev-app/memoryServer/payments";
import { openScreen, pressControl, renderSignedInApp } from "@seedhi/dev-app/testing/renderApp";
import { screen } from "@testing-library/react-native";

function buildPeriod(remainingDays) {
    return {
        periodEnd: addCalendarDays(getIndianDate(new Date()), remainingDays),
        isCancelled: false,
    };
}

async function openHealthReport(localState = {}) {
    await updateLocalSubscription(localState);
    const device = await renderSignedInApp();
    await openScreen("HealthReport");
    return device;
}

test("a non-subscriber is told of the free yearly report, and no report is requested", async () => {
    const { server } = await openHealthReport();
    expect(await screen.findByText(/one free full report a year/)).toBeVisible();
    expect(server.listRequests(getHealthReportEndpoint)).toEqual([]);
});

test("a purchase shows the report", async () => {
    await openHealthReport();
    await pressControl("Buy for ₹99");
    expect(await screen.findByText("Total balance")).toBeVisible();
});

test("an open charge opens the payment page", async () => {
    const { services } = await openHealthReport({ nextCharge: fixedPendingCharge });
    await pressControl("Buy for ₹99");
    await screen.findByText(/Waiting for your payment/);
    expect(services.paymentPage.openCheckout).toHaveBeenCalledWith(fixedPendingCharge.checkoutUrl);
});

test("a declined purchase leaves the paywall with a message", async () => {
    await openHealthReport({
        nextCharge: { ...fixedPendingCharge, status: "failed", failureReason: "declined" },
    });
    await pressControl("Buy for ₹99");
    expect(await screen.findByText(/was declined/)).toBeVisible();
    expect(screen.queryByText("Total balance")).toBeNull();
});

test("a plan with no price cannot be bought", async () => {
    await openHealthReport({ price: null });
    expect(await screen.findByText("Buying is unavailable right now.")).toBeVisible();
});

test("a past-due subscriber sees the report with a renew button", async () => {
    await openHealthReport({ period: buildPeriod(-7) });
    expect(await screen.findByText("Total balance")).toBeVisible();
    expect(screen.getByRole("button", { name: "Renew for ₹99" })).toBeVisible();
});

test("an expired subscriber sees the paywall", async () => {
    await openHealthReport({ period: buildPeriod(-8) });
    expect(await screen.findByText(/Your plan ended on/)).toBeVisible();
});

test("cancelling keeps the report open", async () => {
    await openHealthReport({ period: buildPeriod(20) });
    await pressControl(/Manage/);
    await pressControl("Cancel plan");
    await pressControl("Yes, cancel it");
    await screen.findByText("Cancelled");
    await pressControl("Back");
    expect(await screen.findByText("Total balance")).toBeVisible();
});

test("restore says when there is nothing to restore", async () => {
    await openHealthReport();
    await pressControl("Restore purchase");
    expect(await screen.findByText(/We found no active purchase/)).toBeVisible();
});

test("an account's grid labels each of its 36 months", async () => {
    await openHealthReport({ period: buildPeriod(20) });
    await pressControl(/Kaveri Bank/);
    expect(await screen.findByLabelText("Nov 2026: 12 days late")).toBeVisible();
    expect(screen.getAllByLabelText(/^\w{3} \d{4}: /)).toHaveLength(36);
});

test.each([
    ["Enquiries", "₹2,00,000"],
    ["Compare", "Not listed"],
    ["Tips", /The payment for Nov 2026 is marked late/],
    ["Experian", "Experian report of 8 Jan 2027"],
])("choosing %s shows its content", async (choice, expected) => {
    await openHealthReport({ period: buildPeriod(20) });
    await pressControl(choice, "radio");
    expect(await screen.findByText(expected)).toBeVisible();
});
