import type { CreditAccount } from "@seedhi/core/api/creditReport";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import FactList, { type Fact } from "../../components/FactList";
import { useDateFormat } from "../../utils/useDateFormat";

interface AccountFactsProps {
    account: CreditAccount;
}

/** A value that the lender did not report has no row. */
function buildFact<Value>(
    label: string,
    value: Value | null,
    format: (value: Value) => string,
): Fact | false {
    return value !== null && { label, value: format(value) };
}

export default function AccountFacts({ account }: AccountFactsProps) {
    const { t } = useTranslation(["healthReport", "credit"]);
    const { formatDate } = useDateFormat();
    const { group, overdueAmount, adverseStatuses } = account;
    const isCard = group === "credit_card" || group === "card_like";

    return (
        <FactList
            facts={[
                buildFact(t("account.balance"), account.balance, formatRupees),
                overdueAmount > 0 && {
                    label: t("totals.overdueAmount"),
                    value: formatRupees(overdueAmount),
                    tone: "negative",
                },
                adverseStatuses.length > 1 && {
                    label: t("account.statuses"),
                    value: adverseStatuses
                        .map((status) => t(`credit:adverseStatuses.${status}`))
                        .join(", "),
                    tone: "negative",
                },
                buildFact(t("account.creditLimit"), account.creditLimit, formatRupees),
                buildFact(
                    t(isCard ? "account.peakBalance" : "account.loanAmount"),
                    account.highCredit,
                    formatRupees,
                ),
                buildFact(t("account.emi"), account.emi, formatRupees),
                buildFact(t("account.interestRate"), account.interestRatePct, (rate) => `${rate}%`),
                buildFact(
                    t("account.writtenOffAmount"),
                    account.writtenOffAmount || null,
                    formatRupees,
                ),
                buildFact(
                    t("account.settlementAmount"),
                    account.settlementAmount || null,
                    formatRupees,
                ),
                buildFact(t("account.openedOn"), account.openedOn, formatDate),
                buildFact(t("account.closedOn"), account.closedOn, formatDate),
                buildFact(t("account.reportedOn"), account.reportedOn, formatDate),
            ]}
        />
    );
}
