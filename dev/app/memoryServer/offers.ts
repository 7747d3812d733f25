import {
    checkEligibilityEndpoint,
    getCriteriaEndpoint,
    type Applicant,
} from "@seedhi/core/api/eligibility";
import {
    getCardStandingsEndpoint,
    getIncomeEndpoint,
    getOffersEndpoint,
    saveIncomeEndpoint,
    type IncomeOverview,
    type Offer,
} from "@seedhi/core/api/offers";
import { GUEST_APPLICANT } from "@seedhi/core/rules/eligibility/applicant";
import { evaluateEligibility } from "@seedhi/core/rules/eligibility/evaluate";
import {
    buildTestApplicant,
    buildTestPolicy,
} from "@seedhi/dev-server/testing/eligibilityFixtures";
import type { MemoryServer } from "./memoryServer";

export const fixedIncome: IncomeOverview = {
    profile: {
        monthlyIncome: 1_00_000_00,
        employmentType: "salaried",
        existingEmis: 8_400_00,
        employerName: null,
        businessYears: null,
    },
    reportedEmis: 8_400_00,
    missingEmiCount: 0,
};

export const fixedApplicant = buildTestApplicant({ existingEmis: fixedIncome.reportedEmis });

export const fixedPolicy = buildTestPolicy({
    minScore: 700,
    minYearlyIncomeSalaried: 3_60_000_00,
    maxFoirPct: 50,
    minCreditLimit: 50_000_00,
});

export const fixedOffer: Offer = {
    productId: "nilgiri-cashback",
    productName: "Nilgiri Cashback",
    lenderName: "Nilgiri Bank",
    category: "card",
    status: "pre_qualified",
    chance: "medium",
    firmOffer: null,
    isSecured: false,
    minDeposit: null,
    minScore: 700,
    needsNoDocuments: true,
};

function evaluateFixedPolicy(applicant: Applicant) {
    return evaluateEligibility({ applicant, policy: fixedPolicy, firmOffer: null });
}

export function addOffersRecords(server: MemoryServer): void {
    const { productId, status, chance } = fixedOffer;
    server.setHandler(getIncomeEndpoint, () => fixedIncome);
    server.setHandler(saveIncomeEndpoint, () => fixedIncome);
    server.setHandler(getOffersEndpoint, () => ({
        offers: [fixedOffer],
        unmatchedCards: [],
        missingInput: null,
    }));
    server.setHandler(getCardStandingsEndpoint, () => ({
        groups: [{ status, chance, productIds: [productId] }],
    }));
    server.setHandler(checkEligibilityEndpoint, () => evaluateFixedPolicy(fixedApplicant));
    server.setHandler(getCriteriaEndpoint, () => evaluateFixedPolicy(GUEST_APPLICANT));
}
