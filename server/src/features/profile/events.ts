import { defineEvent } from "../../platform/events";

/** `hasIdentityChanged` is true at onboarding and when the name, date of birth or PAN changes. */
export const profileSaved = defineEvent<{ userId: string; hasIdentityChanged: boolean }>(
    "profile.saved",
);

/** Deletion was requested. Handlers stop everything that acts on the user's behalf. */
export const accountLocked = defineEvent<{ userId: string }>("profile.accountLocked");
