import type { HealthReport } from "@seedhi/core/api/healthReport";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import Notice from "../../components/Notice";
import DisputePageButton from "../disputes/DisputePageButton";
import PossibleErrorsRow from "../disputes/PossibleErrorsRow";
import AccountHeading from "./AccountHeading";
import AccountTips from "./AccountTips";

export default function TipList({ accounts, totals }: HealthReport) {
    const { t } = useTranslation("healthReport");
    const accountsWithTips = accounts.filter(({ tips }) => tips.length > 0);

    return (
        <>
            {accountsWithTips.map((account) => (
                <Card key={account.key} className="gap-3">
                    <AccountHeading account={account} />
                    <AccountTips tips={account.tips} />
                </Card>
            ))}
            {accountsWithTips.length > 0 ? (
                <DisputePageButton bureau={totals.bureau} />
            ) : (
                <Notice tone="positive" message={t("tips.none")} />
            )}
            <PossibleErrorsRow />
        </>
    );
}
