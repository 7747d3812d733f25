import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import DetailPage from "../../components/DetailPage";
import Notice from "../../components/Notice";
import QueryView from "../../components/QueryView";
import Section from "../../components/Section";
import type { ScreenProps } from "../../navigation/types";
import { useHealthReport } from "../../queries/healthReport";
import AccountFacts from "./AccountFacts";
import AccountHeading from "./AccountHeading";
import AccountTips from "./AccountTips";
import PaymentGrid from "./PaymentGrid";

export default function ReportAccountScreen({ route }: ScreenProps<"ReportAccount">) {
    const { bureau, accountKey } = route.params;
    const { t } = useTranslation(["healthReport", "disputes"]);

    return (
        <DetailPage title={t("account.title")}>
            <QueryView query={useHealthReport(bureau)}>
                {({ accounts }) => {
                    const account = accounts.find(({ key }) => key === accountKey);
                    if (!account)
                        return <Notice message={t("disputes:errors.entry_not_in_report")} />;
                    return (
                        <>
                            <Card isPanel className="gap-4">
                                <AccountHeading account={account} />
                                <AccountFacts account={account} />
                            </Card>
                            <Section title={t("payments.title")}>
                                <PaymentGrid account={account} />
                            </Section>
                            {account.tips.length > 0 && (
                                <Section title={t("tips.title")}>
                                    <Card>
                                        <AccountTips tips={account.tips} />
                                    </Card>
                                </Section>
                            )}
                        </>
                    );
                }}
            </QueryView>
        </DetailPage>
    );
}
