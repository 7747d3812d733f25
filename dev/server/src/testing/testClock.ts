import { addMilliseconds } from "@seedhi/core/rules/calendar";

/** A clock that moves only when told to. It starts at 10:00 IST on 8 January 2027. */
export function createTestClock() {
    let currentTime = new Date("2027-01-08T10:00:00+05:30");
    return {
        now: () => currentTime,
        setTime: (instant: Date | string) => {
            currentTime = new Date(instant);
        },
        advanceTime: (milliseconds: number) => {
            currentTime = addMilliseconds(currentTime, milliseconds);
        },
    };
}
