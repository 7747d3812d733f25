import type { Profile } from "@seedhi/core/api/profile";
import { parseMobile } from "@seedhi/core/rules/input/identity";
import type { Context } from "../../context";
import type { Applicant, FileHolder } from "../../partners/bureau/bureauClient";
import { findActiveConsent } from "../consents/service";
import type { User } from "../profile/users";

const CUSTOMER_ID_BYTES = 16;

/** Returns the details to send to a bureau, or null when no pull is permitted for `user`. */
export async function findApplicant(context: Context, user: User): Promise<Applicant | null> {
    const { id, phone, profile, deletionRequestedAt } = user;
    if (deletionRequestedAt || phone === null || profile === null) return null;
    if (!(await findActiveConsent(context, id, "bureau_pull"))) return null;

    const { dob, pan, pincode } = profile;
    const name = (profile.nameOnPan ?? profile.name).replaceAll("’", "'");
    const words = name.split(" ");
    const lastName = words.pop() ?? name;
    const digest = context.cipher.createDigest(JSON.stringify([id, name, dob, pan]));
    return {
        customerId: Buffer.from(digest, "base64url").toString("hex", 0, CUSTOMER_ID_BYTES),
        // A one-word name goes in both fields.
        firstName: words.join(" ") || lastName,
        lastName,
        dob,
        pan,
        phone,
        pincode,
    };
}

/** Ignores case, punctuation, repeats and order, since lenders swap the name fields. */
function normalizeName(name: string): string {
    const words = name
        .toUpperCase()
        .replace(/['’]/g, "")
        .match(/\p{L}+/gu);
    return [...new Set(words)].sort().join(" ");
}

export function listConfirmedFields(
    applicant: Applicant,
    holder: FileHolder,
): Profile["lockedFields"] {
    const name = normalizeName(`${applicant.firstName} ${applicant.lastName}`);
    const fields: Profile["lockedFields"] = [];
    if (holder.names.map(normalizeName).includes(name)) fields.push("name");
    if (holder.birthDates.includes(applicant.dob)) fields.push("dob");
    if (holder.pans.some((pan) => pan.toUpperCase() === applicant.pan)) fields.push("pan");
    return fields;
}

/** `isVerified` is true when the user passed the bureau's own check, which replaces the phone. */
export function isApplicantsFile(
    applicant: Applicant,
    holder: FileHolder,
    isVerified: boolean,
): boolean {
    const hasPhone = holder.phones
        .map(parseMobile)
        .some((mobile) => mobile.ok && mobile.value === applicant.phone);
    if (!hasPhone && !isVerified) return false;

    const confirmedFields = listConfirmedFields(applicant, holder);
    // Numbers are reissued, so on a file with no PAN the phone alone is not enough.
    return holder.pans.length > 0
        ? confirmedFields.includes("pan")
        : confirmedFields.includes("name") && confirmedFields.includes("dob");
}
