import { expect, test } from "vitest";
import { summarizeError } from "./logger";

test.each([
    ['column "name" rejects "Kavya Rao"', 'column "name" rejects [redacted]'],
    ["No file for ABCPE1234F", "No file for [redacted]"],
    ["OTP 004217 for 9845012345", "OTP [redacted] for [redacted]"],
])("the message %j is logged as %j", (message, expected) => {
    expect(summarizeError(new Error(message)).message).toBe(expected);
});
