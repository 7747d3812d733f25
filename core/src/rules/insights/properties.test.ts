import { assignKeysByIndex, reportArbitrary } from "@seedhi/dev-server/testing/reportArbitrary";
import fc from "fast-check";
import { expect, test } from "vitest";
import { compareReports } from "./compareReports";
import { buildCreditPosition } from "./creditPosition";
import { deriveInsights } from "./deriveInsights";
import { listPayableCards, sumBalances } from "./payDown";
import { schedulePlan } from "./plan";
import { createReportView } from "./reportView";
import { simulateActions } from "./simulate";

const budgetArbitrary = fc.integer({ min: 100, max: 5_00_000_00 });
const percentArbitrary = fc.integer({ min: 1, max: 100 });
const otherActionsArbitrary = fc.shuffledSubarray([
    { action: "open_card" },
    { action: "take_loan", amount: 5_00_000_00 },
    { action: "miss_payment" },
    { action: "close_oldest_card" },
]);

function assertProperty(...propertyArguments) {
    fc.assert(fc.property(...propertyArguments), { seed: 20270108, numRuns: 300 });
}

function buildPosition(report, disownedKeys) {
    return buildCreditPosition(createReportView(report, disownedKeys));
}

function sumBy(rows, field) {
    return rows.reduce((total, row) => total + row[field], 0);
}

/** Skips the run when the report has no card balance to pay. */
function simulatePayment(report, balancePercent, otherActions) {
    const position = buildPosition(report);
    const amount = Math.ceil(
        (sumBalances(listPayableCards(position.cards)) * balancePercent) / 100,
    );
    fc.pre(amount > 0);
    return simulateActions(position, [...otherActions, { action: "pay_down", amount }]);
}

/** An oracle that shares no code with the rules. */
function isUnderThresholdAfter({ accounts }, amount) {
    const cards = accounts.filter(
        (row) => row.isOpen && row.group === "credit_card" && row.creditLimit,
    );
    return 10 * (sumBy(cards, "balance") - amount) < 3 * sumBy(cards, "creditLimit");
}

function findUtilisationInsight(report) {
    const insight = deriveInsights(createReportView(report)).find(
        ({ code }) => code === "utilisation_high",
    );
    fc.pre(insight !== undefined && insight.values.amount > 100);
    return insight;
}

test("a projected range is ordered and stays within 300 to 900", () => {
    assertProperty(reportArbitrary, percentArbitrary, otherActionsArbitrary, (...inputs) => {
        const { projectedLow, projectedHigh } = simulatePayment(...inputs);
        expect(projectedLow).toBeGreaterThanOrEqual(300);
        expect(projectedHigh).toBeGreaterThanOrEqual(projectedLow);
        expect(projectedHigh).toBeLessThanOrEqual(900);
    });
});

test("paying more never projects less, with any other actions", () => {
    assertProperty(
        reportArbitrary,
        percentArbitrary,
        percentArbitrary,
        otherActionsArbitrary,
        (report, a, b, otherActions) => {
            const smaller = simulatePayment(report, Math.min(a, b), otherActions);
            const larger = simulatePayment(report, Math.max(a, b), otherActions);
            expect(larger.projectedLow).toBeGreaterThanOrEqual(smaller.projectedLow);
            expect(larger.projectedHigh).toBeGreaterThanOrEqual(smaller.projectedHigh);
        },
    );
});

test("an insight's amount is the least that brings utilisation under 30%", () => {
    assertProperty(reportArbitrary, (report) => {
        const { amount } = findUtilisationInsight(report).values;
        expect(isUnderThresholdAfter(report, amount)).toBe(true);
        expect(isUnderThresholdAfter(report, amount - 100)).toBe(false);
    });
});

test("the simulator crosses the threshold at an insight's amount and not a rupee below", () => {
    assertProperty(reportArbitrary, (report) => {
        const { amount } = findUtilisationInsight(report).values;
        const reasons = [amount, amount - 100].map(
            (paid) =>
                simulateActions(buildPosition(report), [{ action: "pay_down", amount: paid }])
                    .effects[0].reason,
        );
        expect(reasons).toEqual(["pay_down_crosses_threshold", "pay_down"]);
    });
});

test("an insight's card payments add up to its amount", () => {
    assertProperty(reportArbitrary, (report) => {
        const { payments, values } = findUtilisationInsight(report);
        expect(sumBy(payments, "amount")).toBe(values.amount);
    });
});

test("a plan never spends more than its budget in a month", () => {
    assertProperty(reportArbitrary, budgetArbitrary, (report, budget) => {
        const { steps, monthCount } = schedulePlan(buildPosition(report), budget);
        expect(sumBy(steps, "amountThisMonth")).toBeLessThanOrEqual(budget);
        expect(sumBy(steps, "amount")).toBeLessThanOrEqual(budget * monthCount);
    });
});

test("a plan never pays an account more than its balance", () => {
    assertProperty(reportArbitrary, budgetArbitrary, (report, budget) => {
        const { steps } = schedulePlan(buildPosition(report), budget);
        for (const { key, balance } of report.accounts) {
            expect(
                sumBy(
                    steps.filter(({ account }) => account.key === key),
                    "amount",
                ),
            ).toBeLessThanOrEqual(balance);
        }
    });
});

test("no plan or insight pays a disowned, guaranteed or add-on account", () => {
    assertProperty(reportArbitrary, budgetArbitrary, (report, budget) => {
        const view = createReportView(report, ["row-0"]);
        const insights = deriveInsights(view);
        const paidKeys = [
            ...schedulePlan(buildCreditPosition(view), budget).steps.map(
                ({ account }) => account.key,
            ),
            ...insights.flatMap(({ payments = [] }) => payments.map(({ card }) => card.key)),
            ...insights
                .filter(({ code }) => ["overdue", "written_off"].includes(code))
                .map(({ account }) => account.key),
        ];
        const excludedAccounts = report.accounts.filter(
            ({ key, ownership }) => key === "row-0" || ["guarantor", "add_on"].includes(ownership),
        );
        expect(excludedAccounts.filter(({ key }) => paidKeys.includes(key))).toEqual([]);
    });
});

test("a report compared with its shuffled self shows no change", () => {
    const shuffleRows = (rows) =>
        fc.shuffledSubarray(rows, { minLength: rows.length }).map(assignKeysByIndex);
    const inputArbitrary = reportArbitrary.chain((report) =>
        fc.tuple(fc.constant(report), shuffleRows(report.accounts), shuffleRows(report.enquiries)),
    );
    assertProperty(inputArbitrary, ([report, accounts, enquiries]) => {
        expect(compareReports(report, { ...report, accounts, enquiries })).toEqual([]);
    });
});
