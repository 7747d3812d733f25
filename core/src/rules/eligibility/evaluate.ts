import type { Eligibility, EligibilityInputs, RuleResult } from "../../api/eligibility";
import { divideHalfUp, type Paise } from "../money";
import { findMissingInput } from "./applicant";
import { calculateFoirPct, rateChance } from "./chance";
import { checkRules } from "./checkRules";
import type { Criteria } from "./criteria";

const CARD_EMI_PCT_OF_LIMIT = 5;

/** Used for a card whose issuer has supplied no minimum limit. */
const ASSUMED_CREDIT_LIMIT: Paise = 50_000_00;

function calculateCardEmi({ minCreditLimit, minDeposit }: Criteria): Paise {
    const creditLimit = minCreditLimit ?? minDeposit ?? ASSUMED_CREDIT_LIMIT;
    return divideHalfUp(creditLimit * CARD_EMI_PCT_OF_LIMIT, 100);
}

function decideStatus(
    { policy, firmOffer }: EligibilityInputs,
    rules: RuleResult[],
): Eligibility["status"] {
    if (firmOffer) return "pre_approved";
    if (policy.source === "indicative") return "indicative";
    if (rules.some(({ status }) => status === "not_met")) return "not_eligible";
    return rules.some(({ status }) => status === "unknown") ? "incomplete" : "pre_qualified";
}

/** `newEmi` is a loan's EMI. For a card it defaults to 5% of the minimum limit. */
export function evaluateEligibility(
    inputs: EligibilityInputs,
    newEmi: Paise = calculateCardEmi(inputs.policy.criteria),
): Eligibility {
    const { applicant, policy, firmOffer } = inputs;
    const { monthlyIncome, existingEmis, credit } = applicant;
    const obligations =
        monthlyIncome === null || existingEmis === null
            ? null
            : { totalEmis: existingEmis + newEmi, monthlyIncome };
    const rules = checkRules(policy, applicant, obligations);

    return {
        status: decideStatus(inputs, rules),
        chance:
            credit && obligations && !policy.isSecured
                ? rateChance(credit.score, obligations)
                : null,
        source: policy.source,
        rules,
        firmOffer,
        isSecured: policy.isSecured,
        minDeposit: policy.criteria.minDeposit,
        score: credit?.score ?? null,
        foirPct: obligations && calculateFoirPct(obligations),
        newEmi,
        missingInput: findMissingInput(applicant),
    };
}
