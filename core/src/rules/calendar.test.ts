import { expect, test } from "vitest";
import { addCalendarMonths, calculateAge, countCompletedMonths, getIndianDate } from "./calendar";

test.each([
    ["2027-01-07T18:29:59Z", "2027-01-07"],
    ["2027-01-07T18:30:00Z", "2027-01-08"],
])("the Indian date at %s is %s", (instant, expected) => {
    expect(getIndianDate(instant)).toBe(expected);
});

test("adding a month clamps to the end of a shorter month", () => {
    expect(addCalendarMonths("2027-01-31", 1)).toBe("2027-02-28");
});

test.each([
    ["2026-09-14", 27],
    ["2026-09-15", 28],
])("from 2024-05-15 to %s is %i completed months", (end, expected) => {
    expect(countCompletedMonths("2024-05-15", end)).toBe(expected);
});

test.each([
    ["2027-01-07", 17],
    ["2027-01-08", 18],
])("a person born on 2009-01-08 is, on %s, aged %i", (today, expected) => {
    expect(calculateAge("2009-01-08", today)).toBe(expected);
});
