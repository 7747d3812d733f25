import { buildAccount, buildEnquiry, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { expect, test } from "vitest";
import { deriveInsights, findTopInsight } from "./deriveInsights";
import { createReportView } from "./reportView";
import { buildStarterPath } from "./starterPath";

const LOAN = {
    type: "personal_loan",
    group: "unsecured_loan",
    creditLimit: null,
    balance: 50_000_00,
};

/** December is the latest month, and is on time unless it is `month`. */
function buildHistory(month, daysPastDue) {
    const entries = Object.entries({ "2026-12": 0, [month]: daysPastDue });
    return {
        paymentHistory: entries.map(([entryMonth, dayCount]) => ({
            month: entryMonth,
            daysPastDue: dayCount,
            assetClass: null,
        })),
    };
}

function listInsights(accountOverrides, { disownedKeys, ...reportOverrides } = {}) {
    const accounts = accountOverrides.map((overrides, index) =>
        buildAccount({ key: `account-${index}`, ...overrides }),
    );
    return deriveInsights(
        createReportView(buildReport({ accounts, ...reportOverrides }), disownedKeys),
    );
}

function findInsight(code, ...inputs) {
    return listInsights(...inputs).find((insight) => insight.code === code);
}

function listCodes(factor, ...inputs) {
    return listInsights(...inputs)
        .filter((insight) => insight.factor === factor)
        .map(({ code, severity }) => `${code} ${severity}`);
}

test.each([
    ["an overdue amount", { overdueAmount: 900_00 }, ["overdue high"]],
    [
        "an overdue amount above the balance",
        { overdueAmount: 60_000_00 },
        ["overdue_above_balance high"],
    ],
    [
        "a suit over an overdue amount",
        { overdueAmount: 900_00, adverseStatuses: ["suit_filed"] },
        ["overdue high", "legal_action high"],
    ],
    [
        "a suit over a write-off",
        { overdueAmount: 900_00, adverseStatuses: ["suit_filed", "written_off"] },
        ["legal_action high"],
    ],
    [
        "an unpaid write-off",
        { overdueAmount: 900_00, adverseStatuses: ["written_off"] },
        ["written_off high"],
    ],
    [
        "a write-off with no balance",
        { balance: 0, adverseStatuses: ["written_off"] },
        ["adverse_mark high"],
    ],
    ["a settlement", { isOpen: false, adverseStatuses: ["settled"] }, ["adverse_mark med"]],
    ["a sold debt", { overdueAmount: 900_00, adverseStatuses: ["sold"] }, ["debt_sold high"]],
    ["a restructuring", { adverseStatuses: ["restructured"] }, ["restructured med"]],
    ["a balance after closure", { isOpen: false }, ["closed_with_balance med"]],
    ["a recent late month", buildHistory("2026-01", 12), ["late_payments med"]],
    ["a recent month 60 days late", buildHistory("2026-06", 60), ["late_payments high"]],
    ["a late month over a year ago", buildHistory("2025-12", 12), ["recently_on_time low"]],
    [
        "a late latest month and no overdue amount",
        buildHistory("2026-12", 30),
        ["currently_late high"],
    ],
    ["no late month", buildHistory("2026-12", 0), ["always_on_time low"]],
    ["a joint holder", { ownership: "joint" }, ["joint_account low"]],
    ["the user as guarantor", { ownership: "guarantor" }, ["guarantee low"]],
    [
        "a guaranteed borrower who was late",
        { ownership: "guarantor", ...buildHistory("2026-09", 25) },
        ["guarantee med"],
    ],
    [
        "a guaranteed borrower in arrears",
        { ownership: "guarantor", overdueAmount: 900_00 },
        ["guarantee_overdue high"],
    ],
    [
        "a main cardholder in arrears",
        { ownership: "add_on", overdueAmount: 900_00 },
        ["add_on_late med"],
    ],
])("an account with %s", (_name, overrides, expected) => {
    expect(listCodes("payment_history", [{ ...LOAN, ...overrides }])).toEqual(expected);
});

test("a disowned account has only the advice to dispute it", () => {
    const insights = listInsights([{ balance: 1_20_000_00, overdueAmount: 9000_00 }], {
        disownedKeys: ["account-0"],
    });
    expect(insights.filter(({ account }) => account).map(({ code }) => code)).toEqual([
        "disowned_account",
    ]);
});

test("on-time months are not praised while an amount is overdue", () => {
    expect(
        findInsight("always_on_time", [
            { ...LOAN, overdueAmount: 900_00, ...buildHistory("2026-12", 0) },
        ]),
    ).toBeUndefined();
});

test.each([
    ["2026-10-07", "2026-10-07"],
    ["2026-10-08", undefined],
])("an overdue amount reported on %s is stale since %s", (reportedOn, expected) => {
    expect(
        findInsight("overdue", [{ ...LOAN, overdueAmount: 900_00, reportedOn }]).staleSince,
    ).toBe(expected);
});

test.each([
    ["just under 30%", [{ balance: 29_999_00 }], ["utilisation_low low"]],
    ["exactly 30%", [{ balance: 30_000_00 }], ["utilisation_high med"]],
    ["over the limit", [{ balance: 1_60_000_00 }], ["over_limit high", "utilisation_high high"]],
    [
        "high on one card only",
        [{ balance: 55_000_00 }, {}],
        ["card_high med", "utilisation_low low"],
    ],
    ["unknown", [{ creditLimit: null, balance: 9000_00 }], ["limit_unreported low"]],
    [
        "high because of an add-on card",
        [{ ownership: "add_on", balance: 90_000_00 }, {}],
        ["utilisation_not_payable med"],
    ],
])("utilisation that is %s", (_name, accounts, expected) => {
    expect(listCodes("utilisation", accounts)).toEqual(expected);
});

test("the amount is split across cards when one is not enough", () => {
    const { payments } = findInsight("utilisation_high", [
        { balance: 80_000_00 },
        { balance: 90_000_00 },
    ]);
    expect(payments).toMatchObject([
        { card: { key: "account-1" }, amount: 60_001_00 },
        { card: { key: "account-0" }, amount: 50_000_00 },
    ]);
});

test.each([
    [720, { low: 10, high: 40 }],
    [885, { low: 10, high: 15 }],
    [null, undefined],
])("the estimate at a score of %s is %j", (score, expected) => {
    expect(findInsight("utilisation_high", [{ balance: 50_000_00 }], { score }).estimate).toEqual(
        expected,
    );
});

test("clustered enquiries give the day on which each leaves the window", () => {
    const enquiries = ["2026-12-15", "2026-07-07", "2026-08-31", "2026-07-08"].map((enquiredOn) =>
        buildEnquiry({ enquiredOn }),
    );
    expect(findInsight("enquiries_clustered", [{}], { enquiries })).toMatchObject({
        values: { count: 3, date: "2027-03-01" },
        enquiries: [
            { leavesOn: "2027-01-09" },
            { leavesOn: "2027-03-01" },
            { leavesOn: "2027-06-16" },
        ],
    });
});

test("a bureau's own enquiry count is used when it lists none", () => {
    expect(listCodes("enquiries", [{}], { unlistedEnquiryCount: 4 })).toEqual([
        "enquiries_unlisted high",
    ]);
});

test.each([
    ["young_file", [{ openedOn: "2025-06-01" }], {}],
    ["long_history", [{}], {}],
    ["awaiting_score", [{ openedOn: "2026-11-01" }], { score: null }],
    ["thin_file", [{}], {}],
    ["unsecured_mix", [{}, LOAN], {}],
    ["varied_mix", [{}, { ...LOAN, type: "home_loan", group: "secured_loan" }], {}],
    ["no_open_account", [{ isOpen: false }], {}],
])("derives %s", (code, accounts, reportOverrides) => {
    expect(listInsights(accounts, reportOverrides).map((insight) => insight.code)).toContain(code);
});

test("a secured card prevents an all-unsecured mix", () => {
    expect(findInsight("unsecured_mix", [{ type: "secured_card" }, LOAN])).toBeUndefined();
});

test("the card worth keeping is the oldest open one of the user's own", () => {
    const accounts = [
        {},
        { openedOn: "2012-01-01", isOpen: false },
        { openedOn: "2013-01-01", ownership: "add_on" },
        { openedOn: "2015-01-01" },
    ];
    expect(findInsight("oldest_card", accounts).account.key).toBe("account-3");
});

test("insights are ordered by severity, with strengths last", () => {
    const insights = listInsights([{ balance: 35_000_00 }, { ...LOAN, overdueAmount: 900_00 }]);
    const levels = insights.map(({ severity, isStrength }) => (isStrength ? "strength" : severity));
    expect(levels).toEqual(["high", "med", "low", "low", "low", "strength", "strength"]);
});

test("a healthy file leads with a strength", () => {
    expect(findTopInsight(listInsights([buildHistory("2026-12", 0)])).code).toBe("always_on_time");
});

test.each([
    [null, "secured_card", "2027-07-08"],
    ["2026-10-31", "monthly_bills", "2027-04-30"],
])(
    "with a first account opened on %s, the starter path is at %s",
    (openedOn, currentName, firstScoreOn) => {
        const milestones = buildStarterPath(openedOn, "2027-01-08");
        expect(milestones.find(({ status }) => status === "current").name).toBe(currentName);
        expect(milestones.find(({ name }) => name === "first_score").date).toBe(firstScoreOn);
    },
);
