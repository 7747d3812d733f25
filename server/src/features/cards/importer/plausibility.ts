import type { Milestone, RewardRule } from "@seedhi/core/api/cardTerms";
import { countCompletedMonths, type CalendarDate } from "@seedhi/core/rules/calendar";
import { convertRateToPercent } from "@seedhi/core/rules/cards/rate";
import { getHighestRate, isConditionalRule } from "@seedhi/core/rules/cards/rewardRule";
import { formatRupees } from "@seedhi/core/rules/money";
import type { CardRecord } from "../tables";
import { isInForce } from "./convertCard";
import type { SourceCard } from "./sourceSchema";

const MAX_PLAUSIBLE_PERCENT = 10;
const MAX_PLAUSIBLE_UNCAPPED_PERCENT = 4;
const MAX_PLAUSIBLE_MILESTONE_PERCENT = 5;
const MAX_TERMS_AGE_MONTHS = 12;
const CONDITION_WORDS = /weekend|birthday|chosen|choose|top \d|above|partner/i;

function findRuleWarning(rule: RewardRule, baseRule: RewardRule): string | undefined {
    if (isConditionalRule(rule)) return undefined;
    const percent = convertRateToPercent(getHighestRate(rule));
    const subject = `rule "${rule.label}" pays ${percent}%`;
    const coversCategory = rule.categories.length > 0;

    if (percent > MAX_PLAUSIBLE_PERCENT) return subject;
    if (coversCategory && rule.cap === null && percent > MAX_PLAUSIBLE_UNCAPPED_PERCENT)
        return `${subject} on a whole category with no cap`;
    if (
        coversCategory &&
        rule.slabs.length === 1 &&
        getHighestRate(rule) > getHighestRate(baseRule) &&
        CONDITION_WORDS.test(rule.label)
    )
        return `${subject} on a whole category, though its name suggests a condition`;
    if (rule.merchants.length > 0 && getHighestRate(rule) < getHighestRate(baseRule))
        return `${subject}, below the base rate; its rate may be a percentage stored as units`;
    return undefined;
}

function findMilestoneWarning({ recurrence, spend, value }: Milestone): string | undefined {
    if (recurrence !== "every_period" || value * 100 <= spend * MAX_PLAUSIBLE_MILESTONE_PERCENT)
        return undefined;
    return `a recurring milestone pays ${formatRupees(value)} on ${formatRupees(spend)}`;
}

/** Lists what an operator should check against the issuer's own terms. */
export function listPlausibilityWarnings(
    source: SourceCard,
    { terms, verifiedOn }: CardRecord,
    today: CalendarDate,
): string[] {
    const { baseRule, rules } = terms.rewards;
    const allRules = [baseRule, ...rules];
    const warnings = [
        ...allRules.map((rule) => findRuleWarning(rule, baseRule)),
        ...terms.milestones.map(findMilestoneWarning),
    ].filter((warning) => warning !== undefined);

    if (allRules.every((rule) => getHighestRate(rule) === 0) && terms.milestones.length === 0)
        warnings.push("the card earns nothing");
    if (terms.fees.forexMarkupPercent === null) warnings.push("forex_markup_pct is missing");
    if (countCompletedMonths(verifiedOn, today) >= MAX_TERMS_AGE_MONTHS)
        warnings.push(`the terms were last verified on ${verifiedOn}`);
    for (const field of ["fees", "rewards", "benefits"] as const) {
        if (!source[field].some((record) => isInForce(record, today)))
            warnings.push(`no record of ${field} covers ${today}, so the latest is used`);
    }
    return warnings;
}
