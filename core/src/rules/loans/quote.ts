import type { Eligibility, EligibilityInputs, FirmOffer } from "../../api/eligibility";
import type { LoanQuote, LoanTerms } from "../../api/loans";
import { HIGH_CHANCE_BAND, MEDIUM_CHANCE_BAND } from "../eligibility/chance";
import { evaluateEligibility } from "../eligibility/evaluate";
import { addGst, divideHalfUp, type Paise } from "../money";
import type { LoanSize } from "./limits";
import { calculateAprPct, calculateRepayment } from "./repayment";

/** The loan that a balance transfer would close. Its balance is the amount of the new loan. */
export interface CurrentLoan {
    ratePct: number;
    remainingMonths: number;
    foreclosureCharge: Paise;
}

/** Includes GST. */
export function calculateProcessingFee(
    { feePct, minFee, maxFee }: LoanTerms,
    amount: Paise,
): Paise {
    const fee = divideHalfUp(amount * Math.round(feePct * 100), 10_000);
    return addGst(Math.min(Math.max(fee, minFee), maxFee ?? Infinity));
}

/** The lender's lowest rate from 750, the middle of its range from 680, and otherwise its highest. */
function estimateRatePct({ minRatePct, maxRatePct }: LoanTerms, score: number | null): number {
    if (score === null || score < MEDIUM_CHANCE_BAND.minScore) return maxRatePct;
    if (score >= HIGH_CHANCE_BAND.minScore) return minRatePct;
    return divideHalfUp(Math.round((minRatePct + maxRatePct) * 100), 2) / 100;
}

/** A firm offer holds only up to its own amount. */
export function selectCoveringOffer(firmOffer: FirmOffer | null, amount: Paise): FirmOffer | null {
    return firmOffer && amount <= firmOffer.amountMax ? firmOffer : null;
}

/** `amount` and `tenureMonths` must be within `terms`. */
export function buildLoanQuote(
    terms: LoanTerms,
    { amount, tenureMonths }: LoanSize,
    score: number | null = null,
    firmOffer: FirmOffer | null = null,
): LoanQuote {
    const ratePct = firmOffer?.ratePct ?? estimateRatePct(terms, score);
    const repayment = calculateRepayment(amount, ratePct, tenureMonths);
    const { emi, lastInstalment, totalRepayment } = repayment;
    const processingFee = calculateProcessingFee(terms, amount);
    const amountReceived = amount - processingFee;
    return {
        amount,
        tenureMonths,
        ratePct,
        offerId: firmOffer && firmOffer.ratePct !== null ? firmOffer.id : null,
        aprPct: calculateAprPct(repayment, amountReceived),
        emi,
        lastInstalment,
        processingFee,
        amountReceived,
        totalInterest: totalRepayment - amount,
        totalCost: totalRepayment - amountReceived,
        totalRepayment,
    };
}

/** Prices the loan for the user, then checks the lender's rules with the resulting EMI. */
export function evaluateLoan(
    terms: LoanTerms,
    size: LoanSize,
    inputs: EligibilityInputs,
): { quote: LoanQuote; eligibility: Eligibility } {
    const firmOffer = selectCoveringOffer(inputs.firmOffer, size.amount);
    const quote = buildLoanQuote(terms, size, inputs.applicant.credit?.score, firmOffer);
    return { quote, eligibility: evaluateEligibility({ ...inputs, firmOffer }, quote.emi) };
}

/** `saving` is negative when the transfer costs more than keeping the current loan. */
export function compareTransfer(
    { ratePct, remainingMonths, foreclosureCharge }: CurrentLoan,
    quote: LoanQuote,
) {
    const currentInterest =
        calculateRepayment(quote.amount, ratePct, remainingMonths).totalRepayment - quote.amount;
    return { currentInterest, saving: currentInterest - quote.totalCost - foreclosureCharge };
}
