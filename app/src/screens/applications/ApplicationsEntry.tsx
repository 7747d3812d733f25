import { isApplicationOpen } from "@seedhi/core/rules/applicationStatus";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow";
import { useApplications } from "../../queries/applications";
import { useAppNavigation } from "../../utils/useAppNavigation";

export default function ApplicationsEntry() {
    const { t } = useTranslation("applications");
    const navigation = useAppNavigation();
    const applications = useApplications().data?.applications ?? [];
    if (applications.length === 0) return null;

    const count = applications.filter(isApplicationOpen).length;
    return (
        <ListRow
            icon={ClipboardList}
            title={t("homeTitle")}
            subtitle={count > 0 ? t("openCount", { count }) : undefined}
            onPress={() => navigation.navigate("Applications")}
        />
    );
}
