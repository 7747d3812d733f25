import type { ConsentKind } from "@seedhi/core/api/consents";
import { defineEvent } from "../../platform/events";

export interface ConsentChange {
    userId: string;
    consentId: string;
    kind: ConsentKind;
}

export const consentGranted = defineEvent<ConsentChange>("consents.granted");
export const consentRevoked = defineEvent<ConsentChange>("consents.revoked");
