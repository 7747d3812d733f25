import { getAvailabilityEndpoint } from "@seedhi/core/api/payments";
import { startMoneyServer } from "@seedhi/dev-server/testing/moneyDriver";
import { expect, test } from "vitest";

const server = await startMoneyServer({
    PAYMENTS_URL: "",
    PAYMENTS_API_KEY: "",
    PAYMENTS_WEBHOOK_SECRET: "",
});
const payer = await server.createPayer();

test("without a payment partner, no money feature is available", async () => {
    expect(await server.callAsGuest(getAvailabilityEndpoint)).toEqual({
        payments: false,
        bills: false,
        invest: false,
    });
});

test("a bill cannot be fetched", async () => {
    await expect(payer.fetchBill()).rejects.toMatchObject({ code: "bills_unavailable" });
});

test("an order cannot be placed", async () => {
    await expect(payer.startOrder("aangan-housing", 10_000_00)).rejects.toMatchObject({
        code: "invest_unavailable",
    });
});
