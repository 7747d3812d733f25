import { isDisputeOpen } from "@seedhi/core/rules/disputes/claims";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import DetailPage from "../../components/DetailPage";
import Notice from "../../components/Notice";
import PendingPage from "../../components/PendingPage";
import type { ScreenProps } from "../../navigation/types";
import { useDisputes } from "../../queries/disputes";
import ReminderPrompt from "../alerts/ReminderPrompt";
import ClaimHeading from "./ClaimHeading";
import ClockPanel from "./ClockPanel";
import { describeClaim } from "./describeClaim";
import FilingSheet from "./FilingSheet";
import FilingSteps from "./FilingSteps";
import OutcomeButton from "./OutcomeButton";

export default function DisputeScreen({ route }: ScreenProps<"Dispute">) {
    const { disputeId } = route.params;
    const { t, i18n } = useTranslation("disputes");
    const query = useDisputes();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const dispute = query.data?.disputes.find(({ id }) => id === disputeId);
    if (!dispute)
        return <PendingPage title={t("disputeTitle")} query={{ ...query, data: undefined }} />;

    const { status, clock } = dispute;
    const { bureauName: bureau, explanation } = describeClaim(i18n, dispute);

    function renderMainButton() {
        if (status === "corrected") return null;
        if (status === "draft")
            return <Button label={t("actions.filed")} onPress={() => setIsSheetOpen(true)} />;
        if (clock)
            return (
                <OutcomeButton
                    disputeId={disputeId}
                    outcome="answered"
                    label={t("actions.answered", { bureau })}
                />
            );
        return <OutcomeButton disputeId={disputeId} outcome={null} label={t("actions.reopen")} />;
    }

    return (
        <>
            {/* The key scrolls the page back to the top, where a new status is shown. */}
            <DetailPage key={status} title={t("disputeTitle")} dock={renderMainButton()}>
                <Card className="gap-3">
                    <ClaimHeading finding={dispute} />
                    {status === "draft" && <AppText>{explanation}</AppText>}
                </Card>
                {status === "draft" && <Notice message={t("selfFiling")} />}
                {clock && <ClockPanel clock={clock} onChangeDate={() => setIsSheetOpen(true)} />}
                {status === "filed" && <ReminderPrompt topic="dispute" />}
                {isDisputeOpen(dispute) && (
                    <>
                        <FilingSteps dispute={dispute} />
                        <OutcomeButton
                            disputeId={disputeId}
                            outcome="dismissed"
                            label={t("actions.dismiss")}
                        />
                    </>
                )}
                {status === "corrected" && (
                    <Notice tone="positive" message={t("outcomes.corrected", { bureau })} />
                )}
                {(status === "answered" || status === "dismissed") && (
                    <Notice message={t(`outcomes.${status}`, { bureau })} />
                )}
            </DetailPage>
            <FilingSheet
                dispute={dispute}
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
            />
        </>
    );
}
