import { ApiError } from "@seedhi/core/api/errors";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import Notice from "../../components/Notice";
import PendingPage from "../../components/PendingPage";
import Section from "../../components/Section";
import type { ScreenProps } from "../../navigation/types";
import { useLiveApplications } from "../../queries/applications";
import DocumentRow from "./DocumentRow";
import TermsSection from "./TermsSection";
import NextStepNotice from "./tracker/NextStepNotice";
import RejectionAdvice from "./tracker/RejectionAdvice";
import StatusCard from "./tracker/StatusCard";
import Timeline from "./tracker/Timeline";
import WithdrawButton from "./tracker/WithdrawButton";

export default function ApplicationDetailScreen({
    route,
    navigation,
}: ScreenProps<"ApplicationDetail">) {
    const { applicationId, wasAlreadyOpen } = route.params;
    const { t } = useTranslation("applications");
    const { data, error, isFetchedAfterMount, refetch } = useLiveApplications();
    const application = data?.applications.find(({ id }) => id === applicationId);
    if (!application) {
        const lookupError = error ?? (isFetchedAfterMount ? new ApiError("not_found") : null);
        return (
            <PendingPage
                title={t("detailTitle")}
                query={{ data: undefined, error: lookupError, refetch }}
            />
        );
    }

    const { terms, documents, rejection, category } = application;
    return (
        <DetailPage
            title={t("detailTitle")}
            onRefresh={refetch}
            dock={
                <Button
                    label={t("askExpert")}
                    variant="secondary"
                    icon={MessageCircle}
                    onPress={() => navigation.navigate("Assistance", { applicationId })}
                />
            }
        >
            {wasAlreadyOpen && <Notice message={t("detail.alreadyOpen")} />}
            <StatusCard application={application} />
            {rejection ? (
                <RejectionAdvice rejection={rejection} isCard={category === "card"} />
            ) : (
                <NextStepNotice application={application} />
            )}
            <Section title={t("timeline.title")}>
                <Timeline application={application} />
            </Section>
            {terms && (
                <TermsSection title={t("detail.terms")} product={application} terms={terms} />
            )}
            {documents.length > 0 && (
                <Section title={t("documents.title")}>
                    {documents.map((document) => (
                        <DocumentRow key={document.type} document={document} />
                    ))}
                </Section>
            )}
            <WithdrawButton application={application} />
        </DetailPage>
    );
}
