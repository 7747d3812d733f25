import type { ApplicationPreview, ProductChoice } from "@seedhi/core/api/applications";
import { fixedAccount } from "./auth";

const cardPreview: ApplicationPreview = {
    productId: "nilgiri-cashback",
    productName: "Nilgiri Cashback",
    category: "card",
    lenderName: "Nilgiri Bank",
    grievanceContact: "grievance@nilgiri-bank.example",
    terms: {
        kind: "card",
        keyFacts: {
            joiningFeeWithGst: 1180_00,
            annualFeeWithGst: 1180_00,
            waiverSpend: 3_00_000_00,
            minDeposit: null,
            yearlyInterestPercent: 42,
            forexMarkupPercent: 3.5,
            cashAdvanceFee: null,
            maxLateFee: null,
            verifiedOn: "2027-01-01",
        },
    },
    applicant: {
        ...fixedAccount.profile,
        phone: fixedAccount.phone,
        income: {
            monthlyIncome: 80_000_00,
            employmentType: "salaried",
            existingEmis: 0,
            employerName: null,
            businessYears: null,
        },
    },
    isIncomeMissing: false,
    requiredDocuments: [],
    sharedFields: [
        "name",
        "dob",
        "pan",
        "phone",
        "pincode",
        "income",
        "employment",
        "existing_emis",
    ],
    termsVersion: "version-1",
    isApprovalUnlikely: false,
};

const loanPreview: ApplicationPreview = {
    ...cardPreview,
    productName: "Nilgiri Personal Loan",
    category: "personal",
    requiredDocuments: ["income_proof"],
    sharedFields: [...cardPreview.sharedFields, "documents"],
    terms: {
        kind: "loan",
        quote: {
            amount: 5_00_000_00,
            tenureMonths: 60,
            ratePct: 12,
            aprPct: 12,
            offerId: null,
            emi: 11_122_22,
            lastInstalment: 11_122_53,
            processingFee: 0,
            amountReceived: 5_00_000_00,
            totalInterest: 1_67_333_51,
            totalCost: 1_67_333_51,
            totalRepayment: 6_67_333_51,
        },
    },
};

/** A choice with an amount is the fixed loan, which needs one document. Any other is the card. */
export function buildPreview({ productId, amount }: ProductChoice): ApplicationPreview {
    return { ...(amount === undefined ? cardPreview : loanPreview), productId };
}
