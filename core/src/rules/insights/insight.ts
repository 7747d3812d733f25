import type { Factor } from "../../api/creditReport";
import { STRENGTH_CODES, type Insight } from "../../api/insights";

type InsightCode = Insight["code"];

type InsightDetails = Partial<Omit<Insight, "id" | "code" | "factor" | "isStrength">>;

/** The factor of each code and its default severity. */
const INSIGHT_DEFAULTS: Record<InsightCode, [Factor, Insight["severity"]]> = {
    overdue: ["payment_history", "high"],
    currently_late: ["payment_history", "high"],
    disowned_account: ["payment_history", "high"],
    legal_action: ["payment_history", "high"],
    overdue_above_balance: ["payment_history", "high"],
    written_off: ["payment_history", "high"],
    guarantee_overdue: ["payment_history", "high"],
    debt_sold: ["payment_history", "med"],
    closed_with_balance: ["payment_history", "med"],
    late_payments: ["payment_history", "med"],
    add_on_late: ["payment_history", "med"],
    adverse_mark: ["payment_history", "med"],
    restructured: ["payment_history", "med"],
    guarantee: ["payment_history", "low"],
    joint_account: ["payment_history", "low"],
    always_on_time: ["payment_history", "low"],
    recently_on_time: ["payment_history", "low"],
    over_limit: ["utilisation", "high"],
    utilisation_high: ["utilisation", "med"],
    utilisation_not_payable: ["utilisation", "med"],
    card_high: ["utilisation", "med"],
    limit_unreported: ["utilisation", "low"],
    utilisation_low: ["utilisation", "low"],
    enquiries_clustered: ["enquiries", "med"],
    enquiries_unlisted: ["enquiries", "med"],
    few_enquiries: ["enquiries", "low"],
    awaiting_score: ["credit_age", "low"],
    young_file: ["credit_age", "low"],
    oldest_card: ["credit_age", "low"],
    long_history: ["credit_age", "low"],
    no_open_account: ["mix", "low"],
    thin_file: ["mix", "low"],
    unsecured_mix: ["mix", "low"],
    varied_mix: ["mix", "low"],
};

export function createInsight(code: InsightCode, details: InsightDetails = {}): Insight {
    const [factor, severity] = INSIGHT_DEFAULTS[code];
    return {
        id: details.account ? `${code}:${details.account.key}` : code,
        code,
        factor,
        severity,
        isStrength: STRENGTH_CODES.some((strengthCode) => strengthCode === code),
        values: {},
        ...details,
    };
}
