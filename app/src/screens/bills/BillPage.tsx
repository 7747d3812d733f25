import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import { useIsUnavailable } from "../../queries/payments";
import { useIsOnline } from "../../utils/useIsOnline";
import UnavailableState from "../payments/UnavailableState";

type BillPageProps = ComponentProps<typeof DetailPage>;

/** A step of Bill Pay. It says at once when paying is impossible, before the user types anything. */
export default function BillPage({ dock, ...pageProps }: BillPageProps) {
    const { t } = useTranslation("bills");
    const isOnline = useIsOnline();

    if (useIsUnavailable("bills")) {
        return (
            <DetailPage title={pageProps.title}>
                <UnavailableState message={t("errors.bills_unavailable")} />
            </DetailPage>
        );
    }

    const offlineDock = (
        <>
            <AppText variant="meta" tone="muted" className="text-center">
                {t("offlineNote")}
            </AppText>
            <Button label={t("pay.action")} isDisabled onPress={() => undefined} />
        </>
    );
    return <DetailPage {...pageProps} dock={isOnline ? dock : offlineDock} />;
}
