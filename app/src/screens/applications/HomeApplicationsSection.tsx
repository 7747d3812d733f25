import { useTranslation } from "react-i18next";
import Section from "../../components/Section";
import { useApplications } from "../../queries/applications";
import { useAppNavigation } from "../../utils/useAppNavigation";
import ApplicationRow from "./ApplicationRow";
import { groupApplications } from "./groupApplications";

const MAX_ROW_COUNT = 2;

export default function HomeApplicationsSection() {
    const { t } = useTranslation(["applications", "common"]);
    const navigation = useAppNavigation();
    const applications = useApplications().data?.applications ?? [];
    if (applications.length === 0) return null;

    const { open, drafts, ended } = groupApplications(applications);
    const active = [...open, ...drafts];
    const shown = active.length > 0 ? active.slice(0, MAX_ROW_COUNT) : ended.slice(0, 1);
    return (
        <Section
            title={t("homeTitle")}
            link={{
                label: t("common:actions.seeAll"),
                onPress: () => navigation.navigate("Applications"),
            }}
        >
            {shown.map((application) => (
                <ApplicationRow key={application.id} application={application} />
            ))}
        </Section>
    );
}
