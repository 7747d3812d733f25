import type { Eligibility, Standing } from "@seedhi/core/api/eligibility";
import type { Offer, OffersOverview, UnmatchedCard } from "@seedhi/core/api/offers";
import { findMissingInput } from "@seedhi/core/rules/eligibility/applicant";
import { compareChances } from "@seedhi/core/rules/eligibility/chance";
import { evaluateEligibility } from "@seedhi/core/rules/eligibility/evaluate";
import { isNearMiss } from "@seedhi/core/rules/eligibility/nearMisses";
import type { Paise } from "@seedhi/core/rules/money";
import type { Context } from "../../context";
import { listActiveProducts, type ActiveProduct } from "../lenders/activeProducts";
import { getApplicant } from "./applicant";
import { getFirmOffers } from "./firmOffers";

interface Evaluation {
    product: ActiveProduct;
    eligibility: Eligibility;
}

/** Evaluates each card with a lender's policy, and each product for which the user has a firm offer. */
async function evaluateProducts(context: Context, userId: string) {
    const applicant = await getApplicant(context, userId);
    const firmOffers = await getFirmOffers(context, userId);
    const products = await listActiveProducts(
        context,
        { categories: ["card"], requiresLenderPolicy: true, productIds: [...firmOffers.keys()] },
        applicant.pincode,
    );
    const evaluations = products.map((product): Evaluation => {
        const firmOffer = firmOffers.get(product.id) ?? null;
        return {
            product,
            eligibility: evaluateEligibility({ applicant, policy: product.policy, firmOffer }),
        };
    });
    return { applicant, evaluations };
}

function labelProduct({ id, name, lender }: ActiveProduct) {
    return { productId: id, productName: name, lenderName: lender.name };
}

function buildOffer({ product, eligibility }: Evaluation): Offer {
    const { status, chance, firmOffer, isSecured, minDeposit } = eligibility;
    const { category, needsNoDocuments, policy } = product;
    const minScore = isSecured ? null : policy.criteria.minScore;
    return {
        ...labelProduct(product),
        category,
        status,
        chance,
        firmOffer,
        isSecured,
        minDeposit,
        minScore,
        needsNoDocuments,
    };
}

function buildUnmatchedCard(
    { product, eligibility }: Evaluation,
    existingEmis: Paise | null,
): UnmatchedCard {
    const blockingRules = eligibility.rules.filter(({ status }) => status !== "met");
    return {
        ...labelProduct(product),
        blockingRules,
        isNearMiss: isNearMiss(blockingRules, existingEmis),
    };
}

export async function getOffersOverview(context: Context, userId: string): Promise<OffersOverview> {
    const { applicant, evaluations } = await evaluateProducts(context, userId);
    const selectByStatus = (status: Standing["status"]) =>
        evaluations.filter(({ eligibility }) => eligibility.status === status);

    return {
        offers: [
            ...selectByStatus("pre_approved").map(buildOffer),
            ...selectByStatus("pre_qualified")
                .map(buildOffer)
                .sort((a, b) => compareChances(a.chance, b.chance)),
        ],
        unmatchedCards: selectByStatus("not_eligible").map((evaluation) =>
            buildUnmatchedCard(evaluation, applicant.existingEmis),
        ),
        missingInput: findMissingInput(applicant),
    };
}

/** Omits the cards that earn no badge, which keeps the catalogue's first load small. */
export async function groupCardsByStanding(context: Context, userId: string) {
    const { evaluations } = await evaluateProducts(context, userId);
    const groups = new Map<string, Standing & { productIds: string[] }>();
    for (const { product, eligibility } of evaluations) {
        const { status, chance } = eligibility;
        if (product.category !== "card" || status === "incomplete") continue;

        const key = `${status}:${chance}`;
        const group = groups.get(key) ?? { status, chance, productIds: [] };
        group.productIds.push(product.id);
        groups.set(key, group);
    }
    return { groups: [...groups.values()] };
}
