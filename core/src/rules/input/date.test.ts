import { afterEach, expect, test, vi } from "vitest";
import { findDateOfBirthIssue, parseDate } from "./date";

afterEach(() => {
    vi.unstubAllEnvs();
});

test.each([
    "05/03/1990",
    "5-3-1990",
    "05.03.1990",
    "5 Mar 1990",
    "1990-03-05",
    "05031990",
    "5th March, 1990",
    "March 5, 1990",
    "०५/०३/१९९०",
])("%j is 5 March 1990", (text) => {
    expect(parseDate(text)).toEqual({ ok: true, value: "1990-03-05" });
});

test.each(["Asia/Kolkata", "America/Los_Angeles", "Pacific/Kiritimati"])(
    "the parsed date is the same in time zone %s",
    (timeZone) => {
        vi.stubEnv("TZ", timeZone);
        expect(parseDate("05/03/1990")).toEqual({ ok: true, value: "1990-03-05" });
    },
);

test.each([
    ["31/02/1990", "date_nonexistent"],
    ["05/13/1990", "date_nonexistent"],
    ["05/03/90", "date_year"],
    ["05/03", "date_format"],
])("%j is rejected with %s", (text, cause) => {
    expect(parseDate(text)).toEqual({ ok: false, cause });
});

test.each([
    ["2009-01-08", null],
    ["2009-01-09", "dob_underage"],
    ["2030-01-01", "dob_future"],
    ["1890-01-01", "dob_implausible"],
])("on 2027-01-08, date of birth %s gives %s", (dateOfBirth, expected) => {
    expect(findDateOfBirthIssue(dateOfBirth, "2027-01-08")).toBe(expected);
});

test("an ordinal in the month position is not read as a month", () => {
    expect(parseDate("03/5th/1990").ok).toBe(false);
});
