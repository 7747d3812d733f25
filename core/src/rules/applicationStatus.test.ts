import fc from "fast-check";
import { expect, test } from "vitest";
import { isApplicationOpen, resolveLenderEvent } from "./applicationStatus";

test.each([
    ["submitted", "under_review", "under_review", undefined],
    ["submitted", "approved", "approved", undefined],
    ["submitted", "disbursed", "disbursed", undefined],
    ["under_review", "rejected", "rejected", undefined],
    ["approved", "disbursed", "disbursed", undefined],
    ["approved", "under_review", "approved", undefined],
    ["disbursed", "approved", "disbursed", undefined],
    ["rejected", "under_review", "rejected", undefined],
    ["approved", "rejected", "approved", "conflicting_decisions"],
    ["rejected", "approved", "rejected", "conflicting_decisions"],
    ["rejected", "disbursed", "rejected", "conflicting_decisions"],
    ["withdrawn", "under_review", "withdrawn", undefined],
    ["withdrawn", "rejected", "withdrawn", undefined],
    ["withdrawn", "approved", "withdrawn", "approved_after_withdrawal"],
    ["withdrawn", "disbursed", "disbursed", "disbursed_after_withdrawal"],
])("a %s loan reported as %s is %s, with flag %s", (status, reported, expected, expectedFlag) => {
    const effect = resolveLenderEvent({ status, category: "personal" }, reported);
    expect([effect.status, effect.flag]).toEqual([expected, expectedFlag]);
});

test("a card is never disbursed", () => {
    expect(resolveLenderEvent({ status: "approved", category: "card" }, "disbursed")).toEqual({
        status: "approved",
        isOnTimeline: false,
    });
});

test.each([
    ["card", "draft", true],
    ["card", "approved", false],
    ["home", "approved", true],
    ["home", "disbursed", false],
    ["home", "rejected", false],
    ["home", "withdrawn", false],
])("a %s application that is %s is open: %s", (category, status, expected) => {
    expect(isApplicationOpen({ category, status })).toBe(expected);
});

test("any order and repetition of a loan's events ends at the furthest stage reported", () => {
    const stages = ["under_review", "approved", "disbursed"];
    const property = fc.property(
        fc.array(fc.constantFrom(...stages), { minLength: 1 }),
        (events) => {
            const finalStatus = events.reduce(
                (status, event) =>
                    resolveLenderEvent({ status, category: "personal" }, event).status,
                "submitted",
            );
            expect(finalStatus).toBe(stages.findLast((stage) => events.includes(stage)));
        },
    );
    fc.assert(property, { seed: 1 });
});
