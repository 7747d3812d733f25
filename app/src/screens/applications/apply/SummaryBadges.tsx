import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Badge from "../../../components/Badge";

interface SummaryBadgesProps {
    documentCount: number;
    isDraftSaved: boolean;
}

export default function SummaryBadges({ documentCount, isDraftSaved }: SummaryBadgesProps) {
    const { t } = useTranslation("applications");
    return (
        <View className="flex-row flex-wrap gap-2">
            {documentCount === 0 ? (
                <Badge tone="positive" label={t("documents.none")} />
            ) : (
                <Badge label={t("documents.needed", { count: documentCount })} />
            )}
            {isDraftSaved && <Badge tone="muted" icon={Check} label={t("apply.draftSaved")} />}
        </View>
    );
}
