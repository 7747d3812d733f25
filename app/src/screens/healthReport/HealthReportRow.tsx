import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow";
import { useSubscription } from "../../queries/healthReport";
import { useScore } from "../../queries/score";
import { useAppNavigation } from "../../utils/useAppNavigation";

interface HealthReportRowProps {
    snapshotId: string;
}

export default function HealthReportRow({ snapshotId }: HealthReportRowProps) {
    const { t } = useTranslation("healthReport");
    const navigation = useAppNavigation();
    const subscription = useSubscription().data;
    const price = subscription?.hasAccess ? null : subscription?.price;
    // Undefined for the leading bureau, which is the report's default.
    const bureau = useScore().data?.otherBureaus.find(
        (entry) => entry.snapshotId === snapshotId,
    )?.bureau;

    return (
        <ListRow
            icon={HeartPulse}
            title={t("title")}
            subtitle={price ? t("row.forSale", { price }) : t("row.default")}
            onPress={() => navigation.navigate("HealthReport", { bureau })}
        />
    );
}
