import { loanCategorySchema, type LoanCategory } from "@seedhi/core/api/lenders";
import type { LoanProduct, LoanRequest } from "@seedhi/core/api/loans";
import { findMissingInput } from "@seedhi/core/rules/eligibility/applicant";
import { matchLoanProducts } from "@seedhi/core/rules/loans/matching";
import type { Context } from "../../context";
import { listActiveProducts } from "../lenders/activeProducts";
import { getApplicant } from "../offers/applicant";
import { getFirmOffers } from "../offers/firmOffers";
import { getTermsByProductId } from "./rateCards";

async function listLoansWithPolicies(
    context: Context,
    categories: LoanCategory[],
    pincode: string | null,
) {
    const products = await listActiveProducts(context, { categories }, pincode);
    const termsByProductId = await getTermsByProductId(
        context,
        products.map(({ id }) => id),
    );
    return products.flatMap(({ policy, category, ...product }) => {
        const terms = termsByProductId.get(product.id);
        return terms && category !== "card"
            ? [{ product: { ...product, category, terms }, policy }]
            : [];
    });
}

export async function listLoanProducts(context: Context): Promise<LoanProduct[]> {
    const loans = await listLoansWithPolicies(context, loanCategorySchema.options, null);
    return loans
        .map(({ product }) => product)
        .sort((a, b) => a.terms.minRatePct - b.terms.minRatePct);
}

/** Makes the same number of queries for any number of lenders. */
export async function matchLoans(context: Context, userId: string, request: LoanRequest) {
    const applicant = await getApplicant(context, userId);
    const firmOffers = await getFirmOffers(context, userId);
    const loans = await listLoansWithPolicies(context, [request.category], applicant.pincode);

    const transferCategory =
        request.category === "balance_transfer" ? request.transferCategory : null;
    const candidates = loans
        .filter(({ product }) => product.terms.transferCategory === transferCategory)
        .map((loan) => ({ ...loan, firmOffer: firmOffers.get(loan.product.id) ?? null }));
    return {
        ...matchLoanProducts(candidates, request, applicant),
        missingInput: findMissingInput(applicant),
    };
}
