import { randomInt } from "node:crypto";

/** A phone number and PAN that no other test uses. */
export function generateIdentity() {
    const letters = Array.from({ length: 5 }, () => String.fromCharCode(65 + randomInt(26))).join(
        "",
    );
    return {
        phone: String(randomInt(7_000_000_000, 8_000_000_000)),
        pan: `${letters}${randomInt(1000, 10_000)}E`,
    };
}
