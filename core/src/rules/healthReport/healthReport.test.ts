import { buildAccount, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { describe, expect, test } from "vitest";
import { describeDisputeTip } from "../../locales/describeDisputeTip";
import { interfaceResources } from "../../locales/interface";
import { createTranslator } from "../../locales/translator";
import { buildHealthReport } from "./buildHealthReport";
import { listDisputeTips } from "./disputeTips";
import { buildPaymentGrid } from "./paymentGrid";

function buildPayment(month, daysPastDue, assetClass = null) {
    return { month, daysPastDue, assetClass };
}

describe("the payment grid", () => {
    const buildGrid = (...paymentHistory) => buildPaymentGrid(buildAccount({ paymentHistory }));

    test("spans the 36 months up to the last reported one", () => {
        const months = buildGrid(buildPayment("2024-02", 0), buildPayment("2019-01", 0)).map(
            ({ month }) => month,
        );
        expect([months.length, months[0], months.at(-1)]).toEqual([36, "2021-03", "2024-02"]);
    });

    test("does not show a missing month as paid", () => {
        const grid = buildGrid(buildPayment("2026-12", 0), buildPayment("2026-10", 0));
        expect(grid.slice(-3).map(({ grade }) => grade)).toEqual([
            "on_time",
            "unreported",
            "on_time",
        ]);
    });

    test.each([
        [1, null, "late"],
        [90, null, "late"],
        [91, null, "default"],
        [null, "standard", "on_time"],
        [null, "special_mention", "late"],
        [null, "doubtful", "default"],
    ])("grades %s days and class %s as %s", (daysPastDue, assetClass, expected) => {
        expect(buildGrid(buildPayment("2026-12", daysPastDue, assetClass)).at(-1).grade).toBe(
            expected,
        );
    });
});

describe("dispute tips", () => {
    const listTips = (overrides) => listDisputeTips(buildAccount(overrides), [], "2027-01-08");

    test.each([
        ["a clean account", {}, []],
        ["an account not updated for three months", { reportedOn: "2026-09-30" }, ["stale"]],
        [
            "a closed account that is no longer updated",
            { isOpen: false, reportedOn: "2020-09-30" },
            [],
        ],
        [
            "a suit with arrears",
            { adverseStatuses: ["suit_filed"], overdueAmount: 100_00 },
            ["legal_action"],
        ],
    ])("for %s", (_label, overrides, expected) => {
        expect(listTips(overrides).map(({ code }) => code)).toEqual(expected);
    });

    test("name the latest late month", () => {
        const [tip] = listTips({
            paymentHistory: [buildPayment("2026-11", 12), buildPayment("2026-02", 30)],
        });
        expect(describeDisputeTip(createTranslator(interfaceResources, "en"), tip)).toMatch(
            /^The payment for Nov 2026 is marked late/,
        );
    });
});

test("the comparison lists an account that only one bureau has before those that agree", () => {
    const loan = buildAccount({
        key: "loan",
        lenderName: "Tapti Finance",
        numberSuffix: "2716",
        openedOn: "2025-01-01",
    });
    const otherReport = buildReport({ bureau: "experian", accounts: [buildAccount(), loan] });
    expect(buildHealthReport(buildReport(), otherReport).comparison.accounts).toMatchObject([
        { key: "loan", listing: null, otherListing: { status: "open" } },
        { key: "account-1", listing: { status: "open" }, otherListing: { status: "open" } },
    ]);
});
