import { defineEvent } from "../../platform/events";
import type { ChargeRow } from "./tables";

/** Each event is published at most once for a charge, under the user's row lock. */
export interface ChargeEvent extends Pick<ChargeRow, "userId" | "purpose" | "amount"> {
    chargeId: string;
}

/** Never follows `chargeFailed` or `chargeRefunded`. */
export const chargePaid = defineEvent<ChargeEvent>("payments.chargePaid");

export const chargeFailed = defineEvent<ChargeEvent>("payments.chargeFailed");

/** Can follow `chargePaid`, `chargeFailed` or neither, so a handler undoes only what it did. */
export const chargeRefunded = defineEvent<ChargeEvent>("payments.chargeRefunded");
