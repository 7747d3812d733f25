import { ApiError } from "@seedhi/core/api/errors";
import type { LoanQuote } from "@seedhi/core/api/loans";
import { listExceededLimits, type LoanSize } from "@seedhi/core/rules/loans/limits";
import { evaluateLoan } from "@seedhi/core/rules/loans/quote";
import type { Context } from "../../context";
import { getEligibilityInputs } from "../offers/eligibility";
import { getTermsByProductId } from "./rateCards";

/** Returns the key facts at the user's rate. Throws unless the product lends that amount and tenure. */
export async function quoteLoan(
    context: Context,
    userId: string,
    { productId, ...size }: LoanSize & { productId: string },
): Promise<LoanQuote> {
    const terms = (await getTermsByProductId(context, [productId])).get(productId);
    if (!terms)
        throw new ApiError("not_found", { detail: `Product ${productId} has no rate card` });

    const [exceededLimit] = listExceededLimits(terms, size);
    if (exceededLimit === "amount") {
        throw new ApiError("loan_amount_out_of_range", {
            values: { min: terms.minAmount, max: terms.maxAmount },
        });
    }
    if (exceededLimit === "tenureMonths") {
        throw new ApiError("loan_tenure_out_of_range", {
            values: { min: terms.minTenureMonths, max: terms.maxTenureMonths },
        });
    }
    return evaluateLoan(terms, size, await getEligibilityInputs(context, userId, productId)).quote;
}
