import type { Applicant, EligibilityInputs } from "../../api/eligibility";
import type { LoanMatch, LoanProduct, UnmatchedLoan } from "../../api/loans";
import { compareChances } from "../eligibility/chance";
import { listExceededLimits, type LoanSize } from "./limits";
import { evaluateLoan } from "./quote";

type LoanCandidate = Omit<EligibilityInputs, "applicant"> & { product: LoanProduct };

/** Matches are ordered by chance, then by APR. Every other candidate is returned with its reasons. */
export function matchLoanProducts(
    candidates: LoanCandidate[],
    size: LoanSize,
    applicant: Applicant,
) {
    const matches: LoanMatch[] = [];
    const unmatched: UnmatchedLoan[] = [];

    for (const { product, policy, firmOffer } of candidates) {
        const exceededLimits = listExceededLimits(product.terms, size);
        if (exceededLimits.length > 0) {
            unmatched.push({ product, exceededLimits, failedRules: [] });
            continue;
        }
        const { quote, eligibility } = evaluateLoan(product.terms, size, {
            applicant,
            policy,
            firmOffer,
        });
        const { status, chance, rules } = eligibility;
        if (status === "not_eligible") {
            unmatched.push({
                product,
                exceededLimits,
                failedRules: rules.filter((rule) => rule.status === "not_met"),
            });
        } else {
            matches.push({ product, quote, status, chance });
        }
    }

    matches.sort((a, b) => compareChances(a.chance, b.chance) || a.quote.aprPct - b.quote.aprPct);
    return { matches, unmatched };
}
