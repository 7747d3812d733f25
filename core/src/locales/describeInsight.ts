import type { Insight } from "../api/insights";
import { calculateWholePct } from "../rules/insights/payDown";
import { formatRupees } from "../rules/money";
import { describeAccount, describeLender } from "./describeAccount";
import { formatDate, formatMonth, type Translator } from "./translator";

export interface InsightRow {
    label: string;
    caption?: string;
    value: string;
}

function describeEvidenceRows(
    translator: Translator,
    { lateMonths = [], enquiries = [] }: Insight,
): InsightRow[] {
    const t = translator.getFixedT(null, ["insights", "credit"]);
    return [
        ...lateMonths.map(({ month, daysPastDue, assetClass }) => ({
            label: formatMonth(translator, month),
            value: daysPastDue
                ? t("credit:daysLate", { count: daysPastDue })
                : t(`credit:assetClasses.${assetClass ?? "standard"}`),
        })),
        ...enquiries.map(({ lenderName, enquiredOn, leavesOn }) => ({
            label: describeLender(translator, lenderName),
            caption: formatDate(translator, enquiredOn),
            value: t("enquiryLeaves", { date: leavesOn }),
        })),
    ];
}

function describePaymentRows(
    translator: Translator,
    { account, payments = [] }: Insight,
): InsightRow[] {
    // An insight about one account already names it.
    if (account) return [];
    return payments.map(({ card, amount }) => ({
        label: describeAccount(translator, card),
        caption: translator.t("cardUse", { ns: "insights", percent: calculateWholePct([card]) }),
        value: formatRupees(amount),
    }));
}

/** The texts of one insight in reading order, shared by the app and the PDF. */
export function describeInsight(translator: Translator, insight: Insight) {
    const t = translator.getFixedT(null, ["insights", "credit"]);
    const { code, values, account, estimate, staleSince } = insight;
    const statuses = values.statuses
        ?.map((status) => t(`credit:adverseStatuses.${status}`))
        .join(", ");
    const options = { count: values.count ?? 0, replace: { ...values, statuses } };
    return {
        factor: t(`credit:factors.${insight.factor}.name`),
        severity: t(`severities.${insight.isStrength ? "strength" : insight.severity}`),
        title: t(`${code}.title`, options),
        /** The account concerned. Null for an insight about the whole report. */
        subject: account ? describeAccount(translator, account) : null,
        evidence: t(`${code}.evidence`, options),
        evidenceRows: describeEvidenceRows(translator, insight),
        step: t(`${code}.step`, options),
        paymentRows: describePaymentRows(translator, insight),
        estimate: estimate ? t("estimate", { replace: estimate }) : null,
        caution: staleSince ? t("stale", { date: staleSince }) : null,
    };
}
