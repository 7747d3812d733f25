import { buildAccount, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { expect, test } from "vitest";
import { buildCreditPosition } from "./creditPosition";
import { calculateMonthlyBudget, listCompletedSteps, schedulePlan } from "./plan";
import { createReportView } from "./reportView";

const CARD = { key: "card", balance: 80_000_00, overdueAmount: 4000_00 };
const LOAN = {
    key: "loan",
    numberSuffix: "7001",
    type: "personal_loan",
    group: "unsecured_loan",
    creditLimit: null,
    balance: 50_000_00,
    overdueAmount: 6000_00,
};

function createView(accounts, disownedKeys) {
    return createReportView(buildReport({ accounts: accounts.map(buildAccount) }), disownedKeys);
}

function buildSchedule(accounts, disownedKeys) {
    return schedulePlan(buildCreditPosition(createView(accounts, disownedKeys)), 20_000_00);
}

test("overdue amounts come first and count towards their card's pay-down", () => {
    expect(buildSchedule([CARD, LOAN])).toMatchObject({
        steps: [
            { kind: "overdue", account: { key: "card" }, amountThisMonth: 4000_00, finalMonth: 1 },
            { kind: "overdue", account: { key: "loan" }, amountThisMonth: 6000_00, finalMonth: 1 },
            { kind: "pay_down", amount: 46_001_00, amountThisMonth: 10_000_00, finalMonth: 3 },
        ],
        totalAmount: 56_001_00,
        monthCount: 3,
        estimate: { low: 10, high: 40 },
    });
});

test("a secured loan precedes an unsecured one, and a write-off comes last", () => {
    const { steps } = buildSchedule([
        { ...LOAN, key: "written-off", adverseStatuses: ["written_off"] },
        LOAN,
        { ...LOAN, key: "secured", group: "secured_loan" },
    ]);
    expect(steps.map(({ account }) => account.key)).toEqual(["secured", "loan", "written-off"]);
});

test("an overdue amount above the balance is capped and needs confirmation", () => {
    expect(buildSchedule([{ ...LOAN, balance: 300_00 }]).steps).toMatchObject([
        { amount: 300_00, needsConfirmation: true },
    ]);
});

test.each([
    ["disowned", {}, ["loan"]],
    ["guarantor", { ownership: "guarantor" }, []],
    ["add_on", { ownership: "add_on" }, []],
    ["unclear", { adverseStatuses: ["sold"] }, []],
    ["unclear", { balance: 0 }, []],
])("a debt is excluded as %s with %j", (exclusion, overrides, disownedKeys) => {
    const position = buildCreditPosition(createView([{ ...LOAN, ...overrides }], disownedKeys));
    expect(position.overdueDebts).toMatchObject([{ exclusion }]);
    expect(schedulePlan(position, 20_000_00).steps).toEqual([]);
});

test("when a disowned card keeps the total over 30%, the goal covers the user's own cards", () => {
    const schedule = buildSchedule(
        [
            { key: "own", balance: 40_000_00 },
            { key: "other", balance: 1_00_000_00 },
        ],
        ["other"],
    );
    expect(schedule).toMatchObject({
        steps: [{ account: { key: "own" }, amount: 10_001_00 }],
        estimate: { low: 0, high: 10 },
    });
});

test("one copy of a loan that is listed twice needs confirmation", () => {
    const { steps } = buildSchedule([LOAN, { ...LOAN, key: "loan-2" }]);
    expect(steps.filter(({ needsConfirmation }) => needsConfirmation)).toHaveLength(1);
});

test("a pay-down on a card with stale figures needs confirmation", () => {
    const { steps } = buildSchedule([{ balance: 80_000_00, reportedOn: "2025-01-31" }]);
    expect(steps).toMatchObject([{ kind: "pay_down", needsConfirmation: true }]);
});

test("a plan with no card payment has no estimate", () => {
    expect(buildSchedule([LOAN]).estimate).toBeNull();
});

test("a budget above the total is not spent in full", () => {
    expect(buildSchedule([LOAN]).amountThisMonth).toBe(6000_00);
});

test("a suggested budget is rounded up to a rupee", () => {
    expect(calculateMonthlyBudget(50_002_00, 3)).toBe(16_668_00);
});

test.each([
    ["nothing was paid", {}, []],
    ["part of the overdue amount was paid", { overdueAmount: 1000_00 }, []],
    ["the overdue amount was paid", { overdueAmount: 0 }, ["overdue"]],
    ["the card is at exactly 30%", { overdueAmount: 0, balance: 30_000_00 }, ["overdue"]],
    ["the card is under 30%", { overdueAmount: 0, balance: 29_999_00 }, ["overdue", "pay_down"]],
    [
        "the card was reissued and paid",
        { key: "reissued", numberSuffix: "0001", overdueAmount: 0 },
        ["overdue"],
    ],
    ["the card was settled", { overdueAmount: 0, balance: 0, adverseStatuses: ["settled"] }, []],
    [
        "the card was written off",
        { overdueAmount: 0, balance: 0, adverseStatuses: ["written_off"] },
        [],
    ],
])("when %s, the completed steps follow", (_name, overrides, expectedKinds) => {
    const steps = listCompletedSteps(createView([CARD]), createView([{ ...CARD, ...overrides }]));
    expect(steps.map(({ kind }) => kind)).toEqual(expectedKinds);
});

test("an earlier write-off is completed once its balance is zero", () => {
    const loan = { ...LOAN, adverseStatuses: ["written_off"] };
    const steps = listCompletedSteps(
        createView([loan]),
        createView([{ ...loan, balance: 0, overdueAmount: 0 }]),
    );
    expect(steps).toMatchObject([{ kind: "overdue" }]);
});
