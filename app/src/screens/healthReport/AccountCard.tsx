import type { Bureau } from "@seedhi/core/api/creditReport";
import type { DetailedAccount } from "@seedhi/core/api/healthReport";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import FigureRow from "../../components/FigureRow";
import { useAppNavigation } from "../../utils/useAppNavigation";
import AccountHeading from "./AccountHeading";
import PaymentStrip from "./PaymentStrip";

interface AccountCardProps {
    account: DetailedAccount;
    bureau: Bureau;
}

function getMainTerm({ group, isOpen, creditLimit, emi, highCredit }: DetailedAccount) {
    if (group === "credit_card" || group === "card_like")
        return { name: "creditLimit", amount: creditLimit } as const;
    if (isOpen && emi !== null) return { name: "emi", amount: emi } as const;
    return { name: "loanAmount", amount: highCredit } as const;
}

export default function AccountCard({ account, bureau }: AccountCardProps) {
    const { t } = useTranslation("healthReport");
    const navigation = useAppNavigation();
    const { key: accountKey, balance, overdueAmount } = account;
    const term = getMainTerm(account);

    return (
        <Card
            className="mb-3 gap-3"
            onPress={() => navigation.navigate("ReportAccount", { bureau, accountKey })}
        >
            <AccountHeading account={account} />
            <FigureRow
                figures={[
                    { label: t("account.balance"), value: formatRupees(balance) },
                    {
                        label: t(`account.${term.name}`),
                        value: term.amount === null ? "–" : formatRupees(term.amount),
                    },
                    {
                        label: t("totals.overdueAmount"),
                        value: formatRupees(overdueAmount),
                        tone: overdueAmount > 0 ? "negative" : "ink",
                    },
                ]}
            />
            <PaymentStrip account={account} />
        </Card>
    );
}
