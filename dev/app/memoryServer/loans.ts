import {
    getLoanOfferInputsEndpoint,
    listLoanProductsEndpoint,
    matchLoansEndpoint,
    type LoanProduct,
} from "@seedhi/core/api/loans";
import { matchLoanProducts } from "@seedhi/core/rules/loans/matching";
import { buildLoanTerms } from "@seedhi/dev-server/testing/loanFixtures";
import type { MemoryServer } from "./memoryServer";
import { fixedApplicant, fixedPolicy } from "./offers";

const personalLoan: LoanProduct = {
    id: "nilgiri-personal",
    name: "Personal Loan",
    category: "personal",
    lender: {
        name: "Nilgiri Bank",
        kind: "bank",
        grievanceContact: "grievance@nilgiri-bank.example",
    },
    needsNoDocuments: true,
    terms: buildLoanTerms({ hasInstantDisbursal: true }),
};

const products: LoanProduct[] = [
    personalLoan,
    {
        ...personalLoan,
        id: "tapti-personal",
        lender: { name: "Tapti Finance", kind: "nbfc", grievanceContact: null },
        terms: buildLoanTerms({ maxAmount: 3_00_000_00, minRatePct: 14, maxRatePct: 22 }),
    },
    {
        ...personalLoan,
        id: "nilgiri-transfer",
        name: "Personal Loan Transfer",
        category: "balance_transfer",
        terms: buildLoanTerms({ transferCategory: "personal" }),
    },
];

export function addLoansRecords(server: MemoryServer): void {
    const inputs = { applicant: fixedApplicant, policy: fixedPolicy, firmOffer: null };
    server.setHandler(listLoanProductsEndpoint, () => ({ products }));
    server.setHandler(getLoanOfferInputsEndpoint, () => inputs);
    server.setHandler(matchLoansEndpoint, ({ body }) => {
        const candidates = products
            .filter(({ category }) => category === body.category)
            .map((product) => ({ ...inputs, product }));
        return { ...matchLoanProducts(candidates, body, fixedApplicant), missingInput: null };
    });
}
