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

export default function AccountCard({ account, bureau }: AccountCardProps) {
    const { t } = useTranslation("healthReport");
    const navigation = useAppNavigation();
    const { key: accountKey, balance, overdueAmount } = account;
    const termField = account.group === "credit_card" ? "creditLimit" : "emi";
    const termAmount = account[termField];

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
                        label: t(`account.${termField}`),
                        value: termAmount === null ? "–" : formatRupees(termAmount),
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
