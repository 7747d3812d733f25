import type { Eligibility, EligibilityInputs } from "@seedhi/core/api/eligibility";
import { ApiError } from "@seedhi/core/api/errors";
import type { LoanQuote } from "@seedhi/core/api/loans";
import { GUEST_APPLICANT } from "@seedhi/core/rules/eligibility/applicant";
import { evaluateEligibility } from "@seedhi/core/rules/eligibility/evaluate";
import { selectCoveringOffer } from "@seedhi/core/rules/loans/quote";
import type { Context } from "../../context";
import { listActiveProducts } from "../lenders/activeProducts";
import { getApplicant } from "./applicant";
import { getFirmOffers } from "./firmOffers";

async function getPolicy(context: Context, productId: string, pincode: string | null) {
    const [product] = await listActiveProducts(context, { productIds: [productId] }, pincode);
    if (!product)
        throw new ApiError("not_found", { detail: `No active product has the id ${productId}` });
    return product.policy;
}

export async function getEligibilityInputs(
    context: Context,
    userId: string,
    productId: string,
): Promise<EligibilityInputs> {
    const applicant = await getApplicant(context, userId);
    const policy = await getPolicy(context, productId, applicant.pincode);
    const firmOffers = await getFirmOffers(context, userId);
    return { applicant, policy, firmOffer: firmOffers.get(productId) ?? null };
}

/** Pass `quote` for a loan. Throws `not_found` unless the product is active. */
export async function checkEligibility(
    context: Context,
    userId: string,
    productId: string,
    quote?: Pick<LoanQuote, "amount" | "emi">,
): Promise<Eligibility> {
    const inputs = await getEligibilityInputs(context, userId, productId);
    if (!quote) return evaluateEligibility(inputs);
    return evaluateEligibility(
        { ...inputs, firmOffer: selectCoveringOffer(inputs.firmOffer, quote.amount) },
        quote.emi,
    );
}

/** Every rule of the result is `unknown`. */
export async function checkGuestEligibility(
    context: Context,
    productId: string,
): Promise<Eligibility> {
    const policy = await getPolicy(context, productId, null);
    return evaluateEligibility({ applicant: GUEST_APPLICANT, policy, firmOffer: null });
}
