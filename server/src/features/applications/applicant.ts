import type { ApplicationPreview, SharedField } from "@seedhi/core/api/applications";
import { ApiError } from "@seedhi/core/api/errors";
import type { Context } from "../../context";
import type { Product } from "../lenders/products";
import { findIncomeProfile } from "../offers/incomeProfile";
import { getUser, requireProfile } from "../profile/users";
import type { applications } from "./tables";

/** Holds the full PAN, which only the lender receives. */
type Applicant = Omit<ApplicationPreview["applicant"], "maskedPan"> & { pan: string };

export async function buildApplicant(
    context: Context,
    userId: string,
    product: Product,
): Promise<Applicant> {
    const user = await getUser(context, userId);
    const { name, nameOnPan, dob, pan, pincode } = requireProfile(user);
    if (user.phone === null) throw new ApiError("unauthenticated");

    // A secured card is backed by a deposit, so its issuer has no need of the income.
    const income = product.isSecured ? null : await findIncomeProfile(context, userId);
    return {
        name: nameOnPan ?? name,
        dob,
        pan,
        phone: user.phone,
        pincode,
        income: income ?? null,
    };
}

export function listSharedFields({ isSecured, requiredDocuments }: Product): SharedField[] {
    const fields: SharedField[] = ["name", "dob", "pan", "phone", "pincode"];
    if (!isSecured) fields.push("income", "employment", "existing_emis");
    if (requiredDocuments.length > 0) fields.push("documents");
    return fields;
}

export function encryptApplicant(
    { cipher }: Context,
    applicationId: string,
    applicant: Applicant,
): Buffer {
    return cipher.encrypt(JSON.stringify(applicant), `applicant:${applicationId}`);
}

/** Returns null for a draft and after the account's purge. */
export function decryptApplicant(
    { cipher }: Context,
    { id, encryptedApplicant }: Pick<typeof applications.$inferSelect, "id" | "encryptedApplicant">,
): Applicant | null {
    if (!encryptedApplicant) return null;
    return JSON.parse(
        cipher.decrypt(encryptedApplicant, `applicant:${id}`).toString(),
    ) as Applicant;
}
