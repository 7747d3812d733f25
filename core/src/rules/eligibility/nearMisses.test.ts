import { expect, test } from "vitest";
import { listCardsWithinReach, listOffersAtRisk } from "./nearMisses";

const scoreRule = { rule: "score", status: "not_met", actual: 720, min: 750 };
const unknownRule = { rule: "foir", status: "unknown", actual: null, max: 50 };

test.each([
    ["at its minimum score", [scoreRule], 750, 1],
    ["below its minimum score", [scoreRule], 749, 0],
    ["with another blocking rule", [scoreRule, unknownRule], 900, 0],
])("cards within reach: a card %s", (_, blockingRules, projectedScore, expected) => {
    expect(
        listCardsWithinReach({ unmatchedCards: [{ blockingRules }] }, projectedScore),
    ).toHaveLength(expected);
});

test.each([
    ["pre_qualified", 699, 1],
    ["pre_qualified", 700, 0],
    ["pre_approved", 699, 0],
])("offers at risk: a %s offer that needs 700, at %i", (status, projectedScore, expected) => {
    expect(listOffersAtRisk({ offers: [{ status, minScore: 700 }] }, projectedScore)).toHaveLength(
        expected,
    );
});
