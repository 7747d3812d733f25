import type {
    ApplicationPreview,
    ApplicationTerms,
    ProductChoice,
} from "@seedhi/core/api/applications";
import { ApiError, createFieldError } from "@seedhi/core/api/errors";
import { maskPan } from "@seedhi/core/rules/input/identity";
import type { Context } from "../../context";
import { getCardKeyFacts } from "../cards/service";
import { getProduct, type Product } from "../lenders/products";
import { quoteLoan } from "../loans/quote";
import { checkEligibility } from "../offers/eligibility";
import { buildApplicant, listSharedFields } from "./applicant";

async function getTerms(
    context: Context,
    userId: string,
    { id: productId, category }: Product,
    { amount, tenureMonths }: ProductChoice,
): Promise<ApplicationTerms> {
    if (category === "card")
        return { kind: "card", keyFacts: await getCardKeyFacts(context, productId) };

    if (amount === undefined) throw createFieldError("amount", "required");
    if (tenureMonths === undefined) throw createFieldError("tenureMonths", "required");
    return {
        kind: "loan",
        quote: await quoteLoan(context, userId, { productId, amount, tenureMonths }),
    };
}

/** Gathers all that the user consents to. Throws if the lender cannot take this application. */
export async function prepareApplication(context: Context, userId: string, choice: ProductChoice) {
    const product = await getProduct(context, choice.productId);
    if (!product.isActive || !product.lender.isPartner)
        throw new ApiError("application_unavailable");

    const terms = await getTerms(context, userId, product, choice);
    const applicant = await buildApplicant(context, userId, product);
    const sharedFields = listSharedFields(product);
    return {
        product,
        terms,
        applicant,
        sharedFields,
        quote: terms.kind === "loan" ? terms.quote : undefined,
        isIncomeMissing: sharedFields.includes("income") && applicant.income === null,
        termsVersion: context.cipher.createDigest(
            JSON.stringify([product.id, product.requiredDocuments, terms, applicant]),
        ),
    };
}

export type PreparedApplication = Awaited<ReturnType<typeof prepareApplication>>;

export async function previewApplication(
    context: Context,
    userId: string,
    choice: ProductChoice,
): Promise<ApplicationPreview> {
    const { product, applicant, quote, ...prepared } = await prepareApplication(
        context,
        userId,
        choice,
    );
    const { pan, ...applicantDetails } = applicant;
    const { status, chance } = await checkEligibility(context, userId, product.id, quote);
    const isApprovalUnlikely =
        status === "not_eligible" || (chance === "low" && status !== "pre_approved");

    return {
        ...prepared,
        productId: product.id,
        productName: product.name,
        category: product.category,
        lenderName: product.lender.name,
        grievanceContact: product.lender.grievanceContact,
        requiredDocuments: product.requiredDocuments,
        applicant: { ...applicantDetails, maskedPan: maskPan(pan) },
        isApprovalUnlikely,
    };
}
