import { listBillersEndpoint, searchBillersEndpoint } from "@seedhi/core/api/bills";
import { MINUTE_MS } from "@seedhi/core/rules/calendar";
import { startMoneyServer } from "@seedhi/dev-server/testing/moneyDriver";
import { expect, test, vi } from "vitest";

const server = await startMoneyServer();
const payer = await server.createPayer();

test("a guest can list the billers of a category", async () => {
    const { billers } = await server.callAsGuest(listBillersEndpoint, {
        query: { category: "dth" },
    });
    expect(billers.map(({ name }) => name)).toEqual([
        "Megh Dish",
        "Setu Dish",
        "Tarang Dish",
        "Vaayu Dish",
    ]);
});

test.each([
    [" POWER  kaveri", ["Kaveri Power"]],
    ["kerala electricity", ["Malabar Power"]],
    ["%", []],
])("a search for %j finds %j", async (text, expectedNames) => {
    const { billers } = await server.callAsGuest(searchBillersEndpoint, { query: { text } });
    expect(billers.map(({ name }) => name)).toEqual(expectedNames);
});

test("a fetched bill becomes a quote for its exact amount", async () => {
    expect((await payer.fetchBill("kaveri-power", ["0012 345 678"])).quote).toMatchObject({
        accountRef: "0012345678",
        bill: { amount: 1240_00, dueDate: "2027-01-18" },
        minAmount: 1240_00,
        maxAmount: 1240_00,
    });
});

test.each([
    ["1234560000", "nothing_due"],
    ["1234560404", "not_found"],
    ["1234560503", "biller_unavailable"],
])("the number %s gives %s", async (consumerNumber, outcome) => {
    expect(await payer.fetchBill("kaveri-power", [consumerNumber])).toEqual({
        outcome,
        quote: null,
    });
});

test("an account in credit has nothing due", async () => {
    vi.spyOn(server.context.partners.bills, "fetchBill").mockResolvedValueOnce({
        outcome: "bill",
        bill: { amount: -50_00 },
    });
    expect((await payer.fetchBill()).outcome).toBe("nothing_due");
});

test.each([
    ["kaveri-power", ["123"], { field: "fieldValues.0", cause: "biller_field_format" }],
    ["setu-bank-card", ["4417"], { field: "fieldValues.1", cause: "required" }],
])("%s refuses the values %j", async (billerId, fieldValues, fieldError) => {
    await expect(payer.fetchBill(billerId, fieldValues)).rejects.toMatchObject({
        details: { fieldErrors: [fieldError] },
    });
});

test.each([
    ["kaveri-power", ["0012345678"], { amount: 1_00 }, "bill_amount_out_of_range"],
    ["setu-dish", ["0012345678"], { amount: 9_99 }, "bill_amount_out_of_range"],
    ["setu-dish", ["0012345678"], {}, "validation_failed"],
    [
        "setu-prepaid",
        ["9845012345"],
        { planId: "yearly", amount: 19_00 },
        "bill_amount_out_of_range",
    ],
    ["setu-prepaid", ["9845012345"], { amount: 19_00 }, "validation_failed"],
])("a quote of %s for %j refuses %j", async (billerId, fieldValues, request, code) => {
    const quoteId = await payer.fetchQuoteId(billerId, fieldValues);
    await expect(payer.startPayment({ quoteId, ...request })).rejects.toMatchObject({ code });
});

test.each([
    ["setu-prepaid", ["9845012345"], { planId: "daily-2" }, 299_00],
    ["setu-bank-card", ["0417", "9845012345"], { amount: 500_50 }, 500_50],
])("a quote of %s for %j accepts %j", async (billerId, fieldValues, request, amount) => {
    const quoteId = await payer.fetchQuoteId(billerId, fieldValues);
    expect(await payer.startPayment({ quoteId, ...request })).toMatchObject({
        amount,
        fieldValues,
        charge: { amount },
    });
});

test("a user cannot pay another user's quote", async () => {
    const quoteId = await (await server.createPayer()).fetchQuoteId();
    await expect(payer.startPayment({ quoteId })).rejects.toMatchObject({
        code: "bill_quote_expired",
    });
});

test("a quote expires after 30 minutes", async () => {
    const quoteId = await payer.fetchQuoteId();
    server.clock.advanceTime(30 * MINUTE_MS);
    await expect(payer.startPayment({ quoteId })).rejects.toMatchObject({
        code: "bill_quote_expired",
    });
});

test("consumer numbers and customer names are stored encrypted", async () => {
    await payer.startPayment({ quoteId: await payer.fetchQuoteId("kaveri-power", ["0099887766"]) });
    expect(await server.dumpDatabase()).not.toMatch(/0099887766|Venkatesh/);
});
