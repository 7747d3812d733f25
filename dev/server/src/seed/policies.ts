import type { DocumentType, LoanCategory } from "@seedhi/core/api/lenders";
import { EMPTY_CRITERIA } from "@seedhi/core/rules/eligibility/criteria";
import { saveLenderPolicies, type LenderPolicy } from "@seedhi/server/features/lenders/policies";
import type { RateCard } from "@seedhi/server/features/loans/rateCards";
import { seededCards } from "./cards";
import { FIXED_RATE_LOAN_ID, seededLoans } from "./loans";
import { createOptionPicker } from "./optionPicker";
import type { SeedStep } from "./seedStep";

interface IssuerRules {
    maxEnquiries: number;
    pincodePrefixes?: string[];
    requiredDocuments?: DocumentType[];
}

const METRO_PINCODES = ["110", "400", "411", "500", "560", "600", "700"];
const NORTHERN_PINCODES = ["1", "2", "3"];

/** The cards of every other bank keep their indicative criteria. */
const RULES_BY_ISSUER: Record<string, IssuerRules> = {
    "nilgiri-bank": { maxEnquiries: 3, pincodePrefixes: METRO_PINCODES },
    "konark-bank": { maxEnquiries: 4 },
    "bank-of-palar": { maxEnquiries: 4, requiredDocuments: ["income_proof"] },
    "aravalli-bank": { maxEnquiries: 3, pincodePrefixes: NORTHERN_PINCODES },
    "chilika-bank": { maxEnquiries: 1 },
};

const LOAN_DOCUMENTS: Record<LoanCategory, DocumentType[]> = {
    personal: ["income_proof", "bank_statement"],
    micro: [],
    business: ["business_proof", "bank_statement"],
    home: ["income_proof", "bank_statement", "property_papers"],
    balance_transfer: ["loan_statement"],
};

function buildCardPolicy(card: (typeof seededCards)[number], rules: IssuerRules): LenderPolicy {
    const { maxEnquiries, pincodePrefixes = null, requiredDocuments = [] } = rules;
    const criteria = { ...EMPTY_CRITERIA, ...card.criteria, minDeposit: card.minDeposit };
    if (card.types.includes("secured")) {
        return { productId: card.id, criteria, pincodePrefixes, requiredDocuments: [] };
    }

    const minCreditLimit = Math.round((criteria.minYearlyIncomeSalaried ?? 0) / 12);
    return {
        productId: card.id,
        criteria: { ...criteria, maxEnquiries, maxLatePayments: 0, maxFoirPct: 50, minCreditLimit },
        pincodePrefixes,
        requiredDocuments,
    };
}

/** A lender with a higher rate accepts a weaker file. */
function buildLoanPolicy({ id, category, terms }: RateCard): LenderPolicy {
    const pickOption = createOptionPicker(`policy:${id}`);
    const isLenient = terms.minRatePct >= 12;
    const yearlyIncome =
        12 *
        (isLenient
            ? pickOption(12_000_00, 15_000_00, 20_000_00)
            : pickOption(25_000_00, 30_000_00, 40_000_00));
    return {
        productId: id,
        criteria: {
            ...EMPTY_CRITERIA,
            minScore: isLenient ? pickOption(600, 650, 680) : pickOption(700, 700, 720, 750),
            ...(category === "micro" && { minScore: pickOption(null, 600) }),
            minAge: 21,
            maxAge: pickOption(58, 60, 65),
            minYearlyIncomeSalaried: category === "business" ? null : yearlyIncome,
            minYearlyIncomeSelfEmployed: yearlyIncome * 1.5,
            minBusinessYears: pickOption(1, 2, 3),
            maxEnquiries: isLenient ? 6 : pickOption(3, 4),
            maxLatePayments: isLenient ? 2 : 0,
            maxFoirPct: isLenient ? pickOption(60, 65) : pickOption(50, 55),
        },
        pincodePrefixes:
            id === FIXED_RATE_LOAN_ID
                ? null
                : pickOption(
                      null,
                      null,
                      null,
                      null,
                      METRO_PINCODES,
                      METRO_PINCODES,
                      NORTHERN_PINCODES,
                  ),
        requiredDocuments: terms.hasInstantDisbursal ? [] : LOAN_DOCUMENTS[category],
    };
}

export const seedPolicies: SeedStep = (context) => {
    const cardPolicies = seededCards.flatMap((card) => {
        const rules = RULES_BY_ISSUER[card.issuerId];
        return rules ? [buildCardPolicy(card, rules)] : [];
    });
    return saveLenderPolicies(context, [...cardPolicies, ...seededLoans.map(buildLoanPolicy)]);
};
