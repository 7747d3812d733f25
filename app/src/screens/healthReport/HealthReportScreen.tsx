import { useTranslation } from "react-i18next";
import DetailPage from "../../components/DetailPage";
import PendingPage from "../../components/PendingPage";
import type { ScreenProps } from "../../navigation/types";
import { useSubscription } from "../../queries/healthReport";
import Paywall from "./Paywall";
import PurchaseDock from "./PurchaseDock";
import ReportContent from "./ReportContent";

export default function HealthReportScreen({ route }: ScreenProps<"HealthReport">) {
    const { t } = useTranslation("healthReport");
    const query = useSubscription();
    if (!query.data) return <PendingPage title={t("title")} query={query} />;

    const subscription = query.data;
    const { hasAccess, canPurchase, status } = subscription;
    return (
        <DetailPage
            title={t("title")}
            isScrollable={!hasAccess}
            dock={
                canPurchase &&
                status !== "cancelled" && <PurchaseDock subscription={subscription} />
            }
        >
            {hasAccess ? (
                <ReportContent subscription={subscription} initialBureau={route.params?.bureau} />
            ) : (
                <Paywall subscription={subscription} />
            )}
        </DetailPage>
    );
}
