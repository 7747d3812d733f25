import {
    fetchBillEndpoint,
    getBillerEndpoint,
    getPaymentEndpoint,
    listPaymentsEndpoint,
    payBillEndpoint,
} from "@seedhi/core/api/bills";
import { ApiError } from "@seedhi/core/api/errors";
import { createOrderEndpoint } from "@seedhi/core/api/invest";
import { getAvailabilityEndpoint, refreshChargeEndpoint } from "@seedhi/core/api/payments";
import { fixedBiller, fixedPendingPayment, fixedQuote } from "@seedhi/dev-app/memoryServer/bills";
import { fixedPendingCharge } from "@seedhi/dev-app/memoryServer/payments";
import {
    fillField,
    openScreen,
    pressControl,
    renderGuestApp,
    renderSignedInApp,
} from "@seedhi/dev-app/testing/renderApp";
import { createTestDevice } from "@seedhi/dev-app/testing/testDevice";
import { screen, waitFor } from "@testing-library/react-native";

async function fetchBill(device = createTestDevice(), actionLabel = "Get bill") {
    await renderSignedInApp(device);
    await openScreen("Bill", { billerId: fixedBiller.id, fieldValues: ["0012 345 678"] });
    await pressControl(actionLabel);
    return device;
}

describe("Bill Pay", () => {
    test("a typed consumer number is sent with its leading zeros", async () => {
        const { server } = await renderSignedInApp();
        await openScreen("BillPay");
        await pressControl("Electricity");
        await pressControl(/Kaveri Power/);
        await fillField("Consumer number", "००१२ 345-678");
        await pressControl("Get bill");
        await waitFor(() =>
            expect(server.listRequests(fetchBillEndpoint)).toMatchObject([
                { body: { fieldValues: ["0012345678"] } },
            ]),
        );
    });

    test("paying opens the payment page and checks the charge on return", async () => {
        const { server, services } = await fetchBill();
        await pressControl("Pay ₹1,240");
        expect(await screen.findByText("You earned 12 points")).toBeVisible();
        expect(services.paymentPage.openCheckout).toHaveBeenCalledWith(
            fixedPendingCharge.checkoutUrl,
        );
        expect(server.listRequests(refreshChargeEndpoint)).toHaveLength(1);
    });

    test("a second payment of a bill names the first", async () => {
        const device = createTestDevice();
        const values = {
            paymentId: fixedPendingPayment.id,
            amount: 1240_00,
            createdAt: fixedPendingCharge.createdAt,
        };
        device.server.setHandler(payBillEndpoint, ({ body }) => {
            if (body.repeatsPaymentId !== values.paymentId)
                throw new ApiError("bill_already_paid", { values });
            return fixedPendingPayment;
        });
        await fetchBill(device);
        await pressControl("Pay ₹1,240");
        await pressControl("Pay ₹1,240 again");
        expect(await screen.findByText("You earned 12 points")).toBeVisible();
    });

    test("editing the number hides the plans of the previous number", async () => {
        const device = createTestDevice();
        const plans = [{ id: "data", amount: 19_00, description: "1 GB data add-on" }];
        device.server.setHandler(getBillerEndpoint, () => ({
            ...fixedBiller,
            fetchSupported: false,
            amountRule: "plan",
        }));
        device.server.setHandler(fetchBillEndpoint, () => ({
            outcome: "payable",
            quote: { ...fixedQuote, bill: null, plans },
        }));
        await fetchBill(device, "See plans");
        await screen.findByText("1 GB data add-on");
        await fillField("Consumer number", "0012345679");
        expect(screen.queryByText("1 GB data add-on")).toBeNull();
    });

    test("a pending receipt says when the payment page cannot be opened", async () => {
        const device = createTestDevice();
        const charge = { ...fixedPendingCharge, checkoutUrl: null };
        device.server.setHandler(getPaymentEndpoint, () => ({ ...fixedPendingPayment, charge }));
        device.server.setHandler(refreshChargeEndpoint, () => charge);
        await renderSignedInApp(device);
        await openScreen("Receipt", { paymentId: fixedPendingPayment.id });
        await pressControl("Open payment page");
        expect(await screen.findByText(/The payment page isn’t answering/)).toBeVisible();
    });

    test("the history loads its next page at the end of the list", async () => {
        const device = createTestDevice();
        const olderPayment = {
            ...fixedPendingPayment,
            id: fixedQuote.id,
            accountRef: "0099887766",
        };
        device.server.setHandler(listPaymentsEndpoint, ({ query }) =>
            query.cursor
                ? { items: [olderPayment], nextCursor: null }
                : { items: [fixedPendingPayment], nextCursor: fixedPendingPayment.id },
        );
        await renderSignedInApp(device);
        await openScreen("PaymentHistory");
        expect(await screen.findByText("0099887766")).toBeOnTheScreen();
    });

    test.each(["PaymentHistory", "Rewards"])("a row of %s opens its receipt", async (routeName) => {
        await renderSignedInApp();
        await openScreen(routeName);
        await pressControl(/Kaveri Power/);
        expect(await screen.findByText(fixedPendingCharge.reference)).toBeVisible();
    });
});

describe("Invest", () => {
    test("an amount below the minimum is rejected", async () => {
        await renderSignedInApp();
        await openScreen("Instrument", { instrumentId: "aangan-housing" });
        await fillField("Amount to invest", "5,000");
        await pressControl("Review order");
        expect(await screen.findByText("The minimum investment is ₹10,000.")).toBeVisible();
    });

    test("an order carries the revision that the user saw", async () => {
        const { server } = await renderSignedInApp();
        await openScreen("Invest");
        await pressControl(/Aangan Housing Finance/);
        await pressControl("Review order");
        await pressControl("Pay ₹10,000");
        await screen.findByText("Holding number");
        expect(server.listRequests(createOrderEndpoint)).toMatchObject([
            { body: { revision: 1, amount: 10_000_00 } },
        ]);
    });

    test("Holdings labels its value as principal plus accrued interest", async () => {
        await renderSignedInApp();
        await openScreen("Holdings");
        expect(
            await screen.findByText(/₹10,000 principal \+ ₹29.17 accrued interest/),
        ).toBeVisible();
    });
});

test("the Money tab says which features have no partner", async () => {
    const device = createTestDevice();
    device.server.setHandler(getAvailabilityEndpoint, () => ({
        payments: false,
        bills: false,
        invest: false,
    }));
    await renderGuestApp(device);
    await openScreen("Money");
    expect(await screen.findAllByText(/aren’t available on Seedhi yet/)).toHaveLength(2);
});
