import type { Disclosure } from "@seedhi/core/api/privacy";
import { getIndianTime } from "@seedhi/core/rules/calendar";
import Gauge from "lucide-react-native/icons/gauge";
import Landmark from "lucide-react-native/icons/landmark";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import ListRow from "../../components/ListRow";
import { useSharedFieldsFormat } from "./useSharedFieldsFormat";

interface DisclosureRowProps {
    disclosure: Disclosure;
}

export default function DisclosureRow({ disclosure }: DisclosureRowProps) {
    const { t } = useTranslation(["privacy", "credit"]);
    const formatSharedFields = useSharedFieldsFormat();
    const time = (
        <AppText variant="meta" tone="muted">
            {getIndianTime(disclosure.disclosedAt)}
        </AppText>
    );

    if (disclosure.kind === "investment_order") {
        return (
            <ListRow
                isBare
                icon={TrendingUp}
                iconTone="positive"
                title={disclosure.issuer}
                subtitle={t("disclosures.investmentOrder")}
                trailing={time}
            />
        );
    }
    if (disclosure.kind === "lender_share") {
        const fields = formatSharedFields(disclosure.sharedFields);
        return (
            <ListRow
                isBare
                icon={Landmark}
                iconTone="warning"
                title={disclosure.lenderName}
                subtitle={t("disclosures.lenderShare", { fields })}
                trailing={time}
            />
        );
    }
    return (
        <ListRow
            isBare
            icon={Gauge}
            title={t(`credit:bureaus.${disclosure.bureau}`)}
            subtitle={t(
                disclosure.isScheduled ? "disclosures.scheduledPull" : "disclosures.requestedPull",
            )}
            trailing={time}
        />
    );
}
