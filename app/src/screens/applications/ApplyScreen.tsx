import { useIsFocused } from "@react-navigation/native";
import { isApplicationOpen } from "@seedhi/core/rules/applicationStatus";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import Card from "../../components/Card";
import DetailPage from "../../components/DetailPage";
import IconButton from "../../components/IconButton";
import QueryView from "../../components/QueryView";
import type { ScreenProps } from "../../navigation/types";
import {
    useApplicationPreview,
    useApplications,
    useSaveDraft,
    useSubmitApplication,
} from "../../queries/applications";
import ApplicantSection from "./apply/ApplicantSection";
import DiscardDraftButton from "./apply/DiscardDraftButton";
import DocumentsSection from "./apply/DocumentsSection";
import RiskNotices from "./apply/RiskNotices";
import SubmitPanel from "./apply/SubmitPanel";
import SummaryBadges from "./apply/SummaryBadges";
import ProductHeading from "./ProductHeading";
import TermsSection from "./TermsSection";

// Below this, the consent text would fill the screen if it were docked.
const MIN_HEIGHT_FOR_DOCK = 620;

export default function ApplyScreen({
    route: { params: choice },
    navigation,
}: ScreenProps<"Apply">) {
    const { t } = useTranslation("applications");
    const isFocused = useIsFocused();
    const { height, fontScale } = useWindowDimensions();
    const previewQuery = useApplicationPreview(choice);
    const submission = useSubmitApplication();
    const { mutate: saveDraft, data: savedApplication } = useSaveDraft();
    const openApplication = useApplications().data?.applications.find(
        (application) =>
            application.productId === choice.productId && isApplicationOpen(application),
    );
    const draft = openApplication?.status === "draft" ? openApplication : undefined;
    // The list also reveals an earlier application, and a submission whose response was lost.
    const submittedId =
        submission.data?.id ?? (savedApplication && !draft ? openApplication?.id : undefined);
    const wasAlreadyOpen = submission.isIdle;

    useEffect(() => saveDraft({ body: choice }), [saveDraft, choice]);
    useEffect(() => {
        if (submittedId && isFocused)
            navigation.replace("ApplicationDetail", { applicationId: submittedId, wasAlreadyOpen });
    }, [navigation, submittedId, isFocused, wasAlreadyOpen]);

    const isDocked = height / fontScale >= MIN_HEIGHT_FOR_DOCK;
    const submitPanel = previewQuery.data && (
        <SubmitPanel
            choice={choice}
            preview={previewQuery.data}
            draft={draft}
            submission={submission}
        />
    );

    return (
        <DetailPage
            title={t("apply.title")}
            headerAction={
                draft && (
                    <IconButton
                        icon={MessageCircle}
                        label={t("askExpert")}
                        onPress={() =>
                            navigation.navigate("Assistance", { applicationId: draft.id })
                        }
                    />
                )
            }
            dock={isDocked && submitPanel}
        >
            <QueryView query={previewQuery}>
                {(preview) => (
                    <>
                        <Card className="gap-3">
                            <ProductHeading product={preview} />
                            <SummaryBadges
                                documentCount={preview.requiredDocuments.length}
                                isDraftSaved={draft !== undefined}
                            />
                        </Card>
                        <RiskNotices preview={preview} />
                        <DocumentsSection
                            choice={choice}
                            types={preview.requiredDocuments}
                            draft={draft}
                        />
                        <TermsSection
                            title={t("apply.keyFacts")}
                            product={preview}
                            terms={preview.terms}
                        />
                        <ApplicantSection applicant={preview.applicant} />
                    </>
                )}
            </QueryView>
            {!isDocked && submitPanel}
            {draft && <DiscardDraftButton draftId={draft.id} />}
        </DetailPage>
    );
}
