import { buildAccount, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { expect, test } from "vitest";
import { buildCreditPosition } from "./creditPosition";
import { calculateAmountToTarget, splitPayment } from "./payDown";
import { createReportView } from "./reportView";
import { simulateActions } from "./simulate";

const CLOSE_CARD = { action: "close_oldest_card" };

/** Each card has a ₹1,00,000 limit, and the first is the oldest. */
function buildPosition(cardOverrides, score = 720) {
    const accounts = cardOverrides.map((overrides, index) =>
        buildAccount({ key: `card-${index}`, openedOn: `202${index}-01-01`, ...overrides }),
    );
    return buildCreditPosition(createReportView(buildReport({ score, accounts })));
}

function createPayDown(amount, accountKey) {
    return { action: "pay_down", amount, accountKey };
}

function simulateRange(position, actions) {
    const { projectedLow, projectedHigh } = simulateActions(position, actions);
    return [projectedLow, projectedHigh];
}

const highPosition = buildPosition([{ balance: 10_000_00 }, { balance: 90_000_00 }]);
const lowPosition = buildPosition([{}, { balance: 40_000_00 }]);

test.each([
    ["a pay-down to under 30%", highPosition, [createPayDown(40_001_00)], [730, 760]],
    ["a pay-down to exactly 30%", highPosition, [createPayDown(40_000_00)], [720, 730]],
    ["a pay-down from under 30%", lowPosition, [createPayDown(40_000_00)], [720, 730]],
    [
        "a pay-down on a card with no limit",
        buildPosition([{ creditLimit: null, balance: 900_00 }]),
        [createPayDown(900_00)],
        [720, 730],
    ],
    ["a new card", highPosition, [{ action: "open_card" }], [705, 715]],
    ["a loan", highPosition, [{ action: "take_loan", amount: 5_00_000_00 }], [705, 715]],
    ["a missed payment", highPosition, [{ action: "miss_payment" }], [620, 670]],
    ["a closure that stays under 30%", buildPosition([{}, {}]), [CLOSE_CARD], [710, 720]],
    ["a closure that rises to 30% or more", lowPosition, [CLOSE_CARD], [670, 710]],
    ["a closure that starts over 30%", highPosition, [CLOSE_CARD], [710, 720]],
    [
        "a closure of a card that still owes",
        buildPosition([{ balance: 40_000_00 }, {}]),
        [CLOSE_CARD],
        [670, 710],
    ],
    ["a closure of the only card", buildPosition([{ balance: 900_00 }]), [CLOSE_CARD], [710, 720]],
    [
        "a closure offset by a pay-down",
        lowPosition,
        [CLOSE_CARD, createPayDown(10_001_00)],
        [710, 730],
    ],
    [
        "a pay-down with a new card",
        highPosition,
        [createPayDown(60_000_00), { action: "open_card" }],
        [715, 755],
    ],
    [
        "a gain at the top of the scale",
        { ...highPosition, score: 880 },
        [createPayDown(60_000_00)],
        [890, 900],
    ],
    [
        "a loss at the bottom of the scale",
        { ...highPosition, score: 360 },
        [{ action: "miss_payment" }],
        [300, 310],
    ],
])("projects %s", (_name, position, actions, expected) => {
    expect(simulateRange(position, actions)).toEqual(expected);
});

test.each([
    ["a pay-down with no card", buildPosition([]), createPayDown(100), "simulation_no_card"],
    [
        "a pay-down on an unknown card",
        highPosition,
        createPayDown(100, "card-9"),
        "simulation_no_card",
    ],
    [
        "a closure of an add-on card",
        buildPosition([{ ownership: "add_on" }]),
        CLOSE_CARD,
        "simulation_no_card",
    ],
    [
        "a pay-down with no balance",
        buildPosition([{}]),
        createPayDown(100),
        "simulation_no_balance",
    ],
    [
        "a pay-down above all balances",
        highPosition,
        createPayDown(1_00_000_01),
        "simulation_above_balance",
    ],
    [
        "a pay-down above the chosen card's balance",
        highPosition,
        createPayDown(10_000_01, "card-0"),
        "simulation_above_balance",
    ],
    [
        "any action with no score",
        buildPosition([{}], null),
        { action: "open_card" },
        "simulation_no_score",
    ],
])("refuses %s", (_name, position, action, expectedCode) => {
    expect(() => simulateActions(position, [action])).toThrow(expectedCode);
});

test("a 20% target gives the amount that reaches exactly 20%", () => {
    expect(calculateAmountToTarget(highPosition.cards, 20)).toBe(60_000_00);
});

test("a split brings every card within its limit before it lowers any further", () => {
    const { cards } = buildPosition([{ balance: 1_10_000_00 }, { balance: 1_50_000_00 }]);
    expect(splitPayment(cards, 65_000_00)).toMatchObject([
        { card: { key: "card-1" }, amount: 55_000_00 },
        { card: { key: "card-0" }, amount: 10_000_00 },
    ]);
});
