import type { ReportChange } from "../api/changes";
import { describeAccount, describeLender } from "./describeAccount";
import type { Translator } from "./translator";

function describeSubject(
    translator: Translator,
    { account, enquiry }: ReportChange,
): string | null {
    if (account) return describeAccount(translator, account);
    return enquiry ? describeLender(translator, enquiry.lenderName) : null;
}

/** The texts of one change, shared by the app and the PDF. */
export function describeChange(translator: Translator, change: ReportChange) {
    const t = translator.getFixedT(null, ["changes", "credit"]);
    const { code, enquiry, values } = change;
    const replace = {
        ...values,
        ...enquiry,
        status: values.status && t(`credit:adverseStatuses.${values.status}`),
    };
    return {
        effect: t(`effects.${change.effect}`),
        title: t(`${code}.title`, { replace }),
        /** The account or the enquiring lender. Null for a change in a total. */
        subject: describeSubject(translator, change),
        detail: values.daysPastDue
            ? t("credit:daysLate", { count: values.daysPastDue })
            : t(`${code}.detail`, { replace }),
    };
}
