import type { RequestOf } from "@seedhi/core/api/endpoint";
import { ApiError, createFieldError } from "@seedhi/core/api/errors";
import type { Account, Profile, saveProfileEndpoint } from "@seedhi/core/api/profile";
import { DAY_MS, getIndianDate } from "@seedhi/core/rules/calendar";
import { findDateOfBirthIssue } from "@seedhi/core/rules/input/date";
import { isLatinName, maskPan } from "@seedhi/core/rules/input/identity";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { publishEvent } from "../../platform/events";
import { consumeQuota, type QuotaLimit } from "../../platform/quota";
import { findActiveConsent, grantConsent } from "../consents/service";
import { profileSaved } from "./events";
import { getActiveUserForUpdate, getUser, updateUser, type StoredProfile } from "./users";

type ProfileInput = RequestOf<typeof saveProfileEndpoint>["body"];
type Identity = Pick<StoredProfile, "name" | "nameOnPan" | "dob" | "pan">;

// Each correction is a new bureau search, so an unlimited number would allow guessing.
const CORRECTION_LIMIT: QuotaLimit = {
    maxUses: 3,
    windowMs: DAY_MS,
    errorCode: "correction_limit_reached",
};

export async function getAccount(context: Context, userId: string): Promise<Account> {
    const { phone, language, profile } = await getUser(context, userId);
    if (phone === null) throw new ApiError("unauthenticated");
    if (!profile) return { id: userId, phone, language, profile: null };

    const { pan, ...details } = profile;
    return { id: userId, phone, language, profile: { ...details, maskedPan: maskPan(pan) } };
}

function listChangedFields(previous: Identity, next: Identity): Profile["lockedFields"] {
    const fields: Profile["lockedFields"] = [];
    if (previous.name !== next.name || previous.nameOnPan !== next.nameOnPan) fields.push("name");
    if (previous.dob !== next.dob) fields.push("dob");
    if (previous.pan !== next.pan) fields.push("pan");
    return fields;
}

export function saveProfile(
    context: Context,
    userId: string,
    input: ProfileInput,
): Promise<Account> {
    const dobIssue = findDateOfBirthIssue(input.dob, getIndianDate(context.clock.now()));
    if (dobIssue) throw createFieldError("dob", dobIssue);

    return runInTransaction(context, async (transaction) => {
        const { profile: previous } = await getActiveUserForUpdate(transaction, userId);
        const pan = input.pan ?? previous?.pan;
        if (pan === undefined) throw createFieldError("pan", "required");

        const nameOnPan = isLatinName(input.name) ? null : (input.nameOnPan ?? null);
        const identity = { name: input.name, nameOnPan, dob: input.dob, pan };
        const changedFields = previous ? listChangedFields(previous, identity) : [];
        const lockedField = changedFields.find((field) => previous?.lockedFields.includes(field));
        if (lockedField) {
            throw new ApiError("profile_field_locked", {
                detail: `${lockedField} is confirmed by a bureau file`,
            });
        }
        if (changedFields.length > 0)
            await consumeQuota(transaction, `correction:${userId}`, [CORRECTION_LIMIT]);

        await updateUser(transaction, userId, { ...identity, pincode: input.pincode });
        await publishEvent(transaction, profileSaved, {
            userId,
            hasIdentityChanged: !previous || changedFields.length > 0,
        });
        if (input.bureauConsent && !(await findActiveConsent(transaction, userId, "bureau_pull"))) {
            await grantConsent(transaction, { userId, kind: "bureau_pull" });
        }
        return getAccount(transaction, userId);
    });
}
