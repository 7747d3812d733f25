import type { ReportChange } from "../../api/changes";

type ChangeCode = ReportChange["code"];

/** The factor of each code and its default effect. */
const CHANGE_DEFAULTS: Record<ChangeCode, [ReportChange["factor"], ReportChange["effect"]]> = {
    status_added: ["payment_history", "hurts"],
    payment_late: ["payment_history", "hurts"],
    overdue_rose: ["payment_history", "hurts"],
    status_cleared: ["payment_history", "helps"],
    payment_caught_up: ["payment_history", "helps"],
    overdue_fell: ["payment_history", "helps"],
    late_mark_removed: ["payment_history", "helps"],
    utilisation_rose: ["utilisation", "hurts"],
    utilisation_fell: ["utilisation", "helps"],
    card_balance_rose: ["utilisation", "hurts"],
    card_balance_fell: ["utilisation", "helps"],
    limit_fell: ["utilisation", "hurts"],
    limit_rose: ["utilisation", "helps"],
    limit_reported: ["utilisation", "neutral"],
    limit_unreported: ["utilisation", "neutral"],
    account_opened: ["credit_age", "hurts"],
    account_reopened: ["mix", "neutral"],
    account_closed: ["mix", "neutral"],
    account_removed: ["mix", "neutral"],
    loan_balance_rose: ["mix", "hurts"],
    loan_balance_fell: ["mix", "helps"],
    enquiry_added: ["enquiries", "hurts"],
    enquiry_count_changed: ["enquiries", "hurts"],
    enquiry_aged_out: ["enquiries", "helps"],
    enquiry_removed: ["enquiries", "helps"],
};

export function createChange(code: ChangeCode, values: ReportChange["values"] = {}): ReportChange {
    const [factor, effect] = CHANGE_DEFAULTS[code];
    return { code, factor, effect, values };
}
