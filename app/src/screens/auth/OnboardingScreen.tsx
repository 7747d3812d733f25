import { useOnboardingDraft } from "../../queries/account";
import OnboardingForm from "./OnboardingForm";

export default function OnboardingScreen() {
    const { draftQuery, saveDraft } = useOnboardingDraft();
    if (draftQuery.isPending) return null;
    return <OnboardingForm draft={draftQuery.data ?? {}} onDraftChange={saveDraft} />;
}
