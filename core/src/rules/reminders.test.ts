import { expect, test } from "vitest";
import { listReminders } from "./reminders";

const now = new Date("2027-01-08T12:00:00+05:30");
const overview = { nextRefreshAt: null, consentExpiresAt: "2027-07-08T00:00:00+05:30" };
const disputeAlert = { kind: "dispute_overdue", dueAt: "2027-02-08T00:00:00+05:30" };

test.each([
    ["2027-02-07T02:15:00+05:30", "2027-02-07T10:00:00+05:30"],
    ["2027-02-07T23:40:00+05:30", "2027-02-08T10:00:00+05:30"],
])("a refresh due at %s is announced at %s", (nextRefreshAt, expected) => {
    expect(listReminders({ ...overview, nextRefreshAt }, [], now)).toEqual([
        { topic: "refresh", notifyAt: new Date(expected) },
    ]);
});

test("a reminder whose time has passed is dropped", () => {
    expect(
        listReminders({ ...overview, nextRefreshAt: "2027-01-08T09:00:00+05:30" }, [], now),
    ).toEqual([]);
});

test("no refresh is announced without consent", () => {
    const withoutConsent = { nextRefreshAt: "2027-02-07T02:15:00+05:30", consentExpiresAt: null };
    expect(listReminders(withoutConsent, [], now)).toEqual([]);
});

test("two disputes due on one day share a reminder", () => {
    expect(listReminders(overview, [disputeAlert, disputeAlert], now)).toEqual([
        { topic: "dispute", notifyAt: new Date("2027-02-08T10:00:00+05:30") },
    ]);
});
