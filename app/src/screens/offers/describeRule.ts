import type { RuleResult } from "@seedhi/core/api/eligibility";
import { findIncomeMinimum } from "@seedhi/core/rules/eligibility/nearMisses";
import { formatRupees } from "@seedhi/core/rules/money";
import type { TFunction } from "i18next";

type Translate = TFunction<"offers">;
type IncomeResult = Extract<RuleResult, { rule: "income" }>;

function describeIncomeRequirement(t: Translate, result: IncomeResult): string {
    const amount = findIncomeMinimum(result);
    if (amount !== undefined) return t("requirements.min", { min: formatRupees(amount) });
    return result.minimums
        .map(({ employmentType, min }) =>
            t("requirements.incomeByType", {
                type: t(`employmentTypes.${employmentType}`),
                amount: min,
            }),
        )
        .join("\n");
}

/** The lender's side of a rule, such as "At least 750". */
export function describeRequirement(t: Translate, result: RuleResult): string {
    switch (result.rule) {
        case "score":
        case "business_age":
            return t("requirements.min", { min: result.min });
        case "age": {
            const { min, max } = result;
            if (min === null) return t("requirements.max", { max });
            return max === null
                ? t("requirements.min", { min })
                : t("requirements.range", { min, max });
        }
        case "income":
            return describeIncomeRequirement(t, result);
        case "pincode":
            return t("requirements.pincode");
        case "enquiries":
        case "late_payments":
            return t(`requirements.${result.rule}`, {
                limit:
                    result.max === 0
                        ? t("requirements.none")
                        : t("requirements.max", { max: result.max }),
            });
        case "foir":
            return t("requirements.max", { max: `${result.max}%` });
    }
}

/** The user's side of a rule. */
export function describeActual(t: Translate, result: RuleResult): string {
    if (result.actual === null)
        return result.rule === "score" && result.status === "not_met" ? t("noScore") : "–";
    if (result.rule === "income") return formatRupees(result.actual);
    return result.rule === "foir" ? `${result.actual}%` : String(result.actual);
}

function describeIncomeGap(t: Translate, result: IncomeResult): string {
    const amount = findIncomeMinimum(result);
    if (amount !== undefined) return t("gaps.income", { amount });
    const types = result.minimums.map(({ employmentType }) =>
        t(`employmentTypes.${employmentType}`),
    );
    return t("gaps.employment", { types: types.join(", ") });
}

/** One sentence on a rule that is not met: what would change it, and when. */
export function describeGap(t: Translate, result: RuleResult): string {
    switch (result.rule) {
        case "score": {
            const { min, actual } = result;
            return actual === null
                ? t("gaps.noScore", { min })
                : t("gaps.score", { min, count: min - actual });
        }
        case "age": {
            const { min, max, actual } = result;
            return (actual ?? 0) < (min ?? 0)
                ? t("gaps.minAge", { min })
                : t("gaps.maxAge", { max });
        }
        case "income":
            return describeIncomeGap(t, result);
        case "business_age":
            return t("gaps.businessAge", { count: result.min });
        case "pincode":
            return t("gaps.pincode", { pincode: result.actual });
        case "enquiries":
        case "late_payments": {
            const excess = t(`gaps.${result.rule}`, { count: (result.actual ?? 0) - result.max });
            return result.failsUntil
                ? t("gaps.until", { excess, date: result.failsUntil })
                : excess;
        }
        case "foir":
            return t("gaps.foir", { amount: result.excessEmis, max: result.max });
    }
}
