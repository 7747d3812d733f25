import { listHoldingsEndpoint } from "@seedhi/core/api/invest";
import { listDisclosuresEndpoint } from "@seedhi/core/api/privacy";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import { startMoneyServer } from "@seedhi/dev-server/testing/moneyDriver";
import { beforeEach, expect, test } from "vitest";
import { getOrder } from "./holdings";

const server = await startMoneyServer();
const BOND_ID = "aangan-housing";
let payer;

beforeEach(async () => {
    server.clock.setTime("2027-01-31T00:30:00+05:30");
    payer = await server.createPayer();
});

test.each([
    [5000_00, "order_below_minimum"],
    [10_500_00, "order_not_multiple"],
    [2_00_00_000_00, "order_above_maximum"],
])("an order of %i paise is rejected with %s", async (amount, code) => {
    await expect(payer.startOrder(BOND_ID, amount)).rejects.toMatchObject({ code });
});

test("an unpaid order is not a holding", async () => {
    await payer.startOrder(BOND_ID, 10_000_00);
    expect(await payer.call(listHoldingsEndpoint)).toMatchObject({
        holdings: [],
        otherOrders: [{ status: "awaiting_payment" }],
    });
});

test("a paid order is pending until the partner allots it", async () => {
    server.failingPartnerPaths.add("/invest/api");
    await server.settleCharge(await payer.startOrder(BOND_ID, 10_000_00), "paid");
    expect((await payer.call(listHoldingsEndpoint)).holdings).toMatchObject([
        { status: "pending", holding: null },
    ]);
});

test("an allotted order accrues interest from its Indian date", async () => {
    const order = await payer.startOrder(BOND_ID, 10_000_00);
    await server.settleCharge(order, "paid");
    server.clock.advanceTime(10 * DAY_MS);
    expect(await payer.getOrder(order)).toMatchObject({
        status: "active",
        holding: {
            startDate: "2027-01-31",
            maturityDate: "2030-01-31",
            value: 10_029_49,
            nextPayout: { date: "2027-04-30", amount: 262_50 },
        },
    });
});

test("a holding is matured from its maturity date", async () => {
    const order = await payer.startOrder("ankur-sfb-60", 1_00_000_00);
    await server.settleCharge(order, "paid");
    server.clock.setTime("2032-01-31T00:00:00+05:30");
    expect(await getOrder(server.context, payer.userId, order.id)).toMatchObject({
        status: "matured",
        holding: { value: 1_56_050_92, nextPayout: null },
    });
});

test("a declined order never reaches the investment partner", async () => {
    const order = await payer.startOrder(BOND_ID, 10_000_00);
    await server.settleCharge(order, "declined");
    expect([
        (await payer.getOrder(order)).status,
        server.openStore("orders").has(order.id),
    ]).toEqual(["failed", false]);
});

test("a paid order that the partner cannot fill is refunded", async () => {
    const order = await payer.startOrder(BOND_ID, 11_00_000_00);
    await server.settleCharge(order, "paid");
    expect(await payer.getOrder(order)).toMatchObject({
        status: "refunded",
        holding: null,
        charge: { status: "refunded" },
    });
});

test("50 parallel repeats create one order", async () => {
    await Promise.all(
        Array.from({ length: 50 }, () => payer.startOrder(BOND_ID, 10_000_00, "one-key")),
    );
    expect((await payer.call(listHoldingsEndpoint)).otherOrders).toHaveLength(1);
});

test("a user cannot read another user's order", async () => {
    const order = await (await server.createPayer()).startOrder(BOND_ID, 10_000_00);
    await expect(payer.getOrder(order)).rejects.toMatchObject({ code: "not_found" });
});

test.each([
    ["paid", 1],
    ["declined", 0],
])("a %s order appears %i times among the user's disclosures", async (outcome, expected) => {
    await server.settleCharge(await payer.startOrder(BOND_ID, 10_000_00), outcome);
    const { disclosures } = await payer.call(listDisclosuresEndpoint);
    expect(disclosures.filter(({ kind }) => kind === "investment_order")).toHaveLength(expected);
});
