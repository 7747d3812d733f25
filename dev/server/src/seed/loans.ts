import type { LoanCategory } from "@seedhi/core/api/lenders";
import type { LoanTerms } from "@seedhi/core/api/loans";
import { saveRateCards, type RateCard } from "@seedhi/server/features/loans/rateCards";
import { buildLoanTerms } from "../testing/loanFixtures";
import type { PickOption } from "./cardTemplate";
import { devLenders } from "./lenders";
import { createOptionPicker } from "./optionPicker";
import type { SeedStep } from "./seedStep";

const LAKH = 1_00_000_00;

/** It has one rate, 12%, so that its EMI can be checked against a known value. */
export const FIXED_RATE_LOAN_ID = "nilgiri-bank-personal-loan";

const partners = devLenders.filter(({ isPartner }) => isPartner);
const banks = partners.filter(({ kind }) => kind === "bank");
const nbfcs = partners.filter(({ kind }) => kind === "nbfc");
const housingLenders = [
    ...banks.slice(0, 6),
    ...nbfcs.filter(({ name }) => /Housing|Home/.test(name)),
];

function buildRates(minRatePct: number, spreadPct: number) {
    return { minRatePct, maxRatePct: Number((minRatePct + spreadPct).toFixed(2)) };
}

function buildRateCards(
    lenders: typeof devLenders,
    category: LoanCategory,
    name: string,
    pickTerms: (pickOption: PickOption) => Partial<LoanTerms>,
): RateCard[] {
    return lenders.map(({ id: lenderId }) => {
        const id = `${lenderId}-${name.toLowerCase().replaceAll(" ", "-")}`;
        const terms =
            id === FIXED_RATE_LOAN_ID
                ? { ...buildRates(12, 0), hasInstantDisbursal: true }
                : pickTerms(createOptionPicker(id));
        return { id, lenderId, category, name, isActive: true, terms: buildLoanTerms(terms) };
    });
}

function pickHomeLoanTerms(pickOption: PickOption): Partial<LoanTerms> {
    return {
        ...buildRates(pickOption(8.1, 8.25, 8.4, 8.5, 8.75, 8.9), pickOption(1, 1.5, 2)),
        minAmount: pickOption(3, 5, 10) * LAKH,
        maxAmount: pickOption(200, 500, 1000) * LAKH,
        minTenureMonths: 60,
        maxTenureMonths: pickOption(240, 300, 360, 360),
        feePct: pickOption(0.25, 0.35, 0.5),
        minFee: 5_000_00,
        maxFee: pickOption(15_000_00, 25_000_00),
    };
}

export const seededLoans = [
    ...buildRateCards(banks, "personal", "Personal Loan", (pickOption) => ({
        ...buildRates(
            pickOption(10.49, 10.65, 10.75, 10.99, 11.25, 11.4, 11.75),
            pickOption(3.5, 4, 5, 6),
        ),
        minAmount: pickOption(0.25, 0.5, 1) * LAKH,
        maxAmount: pickOption(20, 25, 40, 50) * LAKH,
        maxTenureMonths: pickOption(60, 72, 84),
        feePct: pickOption(0.5, 1, 1.5, 2),
        minFee: 999_00,
        maxFee: pickOption(null, 10_000_00, 15_000_00),
        hasInstantDisbursal: pickOption(true, false, false),
    })),
    ...buildRateCards(nbfcs, "personal", "Personal Loan", (pickOption) => ({
        ...buildRates(pickOption(11.99, 12.5, 13, 13.75, 14.5, 16), pickOption(6, 8, 10)),
        minAmount: pickOption(0.1, 0.25, 0.5) * LAKH,
        maxAmount: pickOption(4, 10, 15, 25, 35) * LAKH,
        minTenureMonths: pickOption(6, 12),
        maxTenureMonths: pickOption(48, 60, 60, 72),
        feePct: pickOption(1.5, 2, 2.5, 3),
        minFee: 750_00,
        hasInstantDisbursal: pickOption(true, false),
    })),
    ...buildRateCards(nbfcs.slice(7, 13), "micro", "Micro Loan", (pickOption) => ({
        ...buildRates(pickOption(16, 18, 19.5, 21, 24), pickOption(6, 9, 12)),
        minAmount: pickOption(2_000_00, 5_000_00),
        maxAmount: pickOption(0.5, 1, 2) * LAKH,
        minTenureMonths: 6,
        maxTenureMonths: pickOption(12, 18, 24),
        feePct: pickOption(2, 3, 4),
        minFee: 199_00,
        hasInstantDisbursal: true,
    })),
    ...buildRateCards(
        [...banks.slice(3, 7), ...nbfcs.slice(3, 7)],
        "business",
        "Business Loan",
        (pickOption) => ({
            ...buildRates(pickOption(13, 14, 14.75, 15.5, 17), pickOption(5, 7)),
            minAmount: LAKH,
            maxAmount: pickOption(30, 50, 75, 200) * LAKH,
            maxTenureMonths: pickOption(48, 60, 84),
            feePct: pickOption(1.5, 2, 2.5),
        }),
    ),
    ...buildRateCards(housingLenders, "home", "Home Loan", pickHomeLoanTerms),
    ...buildRateCards(
        banks.slice(0, 5),
        "balance_transfer",
        "Personal Loan Transfer",
        (pickOption) => ({
            ...buildRates(pickOption(10.25, 10.5, 10.9, 11.25), pickOption(2, 3, 4)),
            feePct: pickOption(0.5, 1, 1.5),
            transferCategory: "personal",
        }),
    ),
    ...buildRateCards(
        housingLenders.slice(4),
        "balance_transfer",
        "Home Loan Transfer",
        (pickOption) => ({
            ...pickHomeLoanTerms(pickOption),
            transferCategory: "home",
        }),
    ),
];

export const seedLoans: SeedStep = (context) => saveRateCards(context, seededLoans);
