import { isDisputeOpen } from "@seedhi/core/rules/disputes/claims";
import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow";
import { useDisputes } from "../../queries/disputes";
import { useAppNavigation } from "../../utils/useAppNavigation";

export default function PossibleErrorsRow() {
    const { t } = useTranslation("disputes");
    const navigation = useAppNavigation();
    const { findings = [], disputes = [] } = useDisputes().data ?? {};
    const openCount = disputes.filter(isDisputeOpen).length;
    const counts = [
        findings.length > 0 && t("row.findings", { count: findings.length }),
        openCount > 0 && t("row.disputes", { count: openCount }),
    ].filter(Boolean);

    return (
        <ListRow
            icon={Flag}
            iconTone={findings.length > 0 ? "warning" : "brand"}
            title={t("title")}
            subtitle={counts.length > 0 ? counts.join(" · ") : t("row.default")}
            onPress={() => navigation.navigate("Disputes")}
        />
    );
}
