import { useEffect } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Checkbox from "../../components/Checkbox";
import ErrorNotice from "../../components/ErrorNotice";
import PageFrame from "../../components/PageFrame";
import TabHeader from "../../components/TabHeader";
import { useSaveProfile, type ProfileFormValues } from "../../queries/account";
import { useSchemaForm } from "../../utils/useSchemaForm";
import ProfileFields from "../shared/ProfileFields";
import { onboardingFormSchema } from "../shared/profileForm";
import SignOutButton from "./SignOutButton";

interface OnboardingFormProps {
    draft: Partial<ProfileFormValues>;
    onDraftChange: (draft: Partial<ProfileFormValues>) => void;
}

export default function OnboardingForm({ draft, onDraftChange }: OnboardingFormProps) {
    const { t } = useTranslation(["auth", "score"]);
    const profileSave = useSaveProfile();
    const { control, subscribe, submitForm } = useSchemaForm(
        onboardingFormSchema,
        { name: "", dob: "", pan: "", pincode: "", ...draft, bureauConsent: false },
        (body) => profileSave.mutate({ body }),
    );
    const { value: hasConsented, onChange: setHasConsented } = useController({
        control,
        name: "bureauConsent",
    }).field;

    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ values, type }) => type === "change" && onDraftChange(values),
            }),
        [subscribe, onDraftChange],
    );

    const dock = (
        <>
            <ErrorNotice error={profileSave.error} />
            <Button
                label={t(hasConsented ? "onboarding.submit" : "onboarding.submitWithoutScore")}
                variant={hasConsented ? "primary" : "secondary"}
                requiresNetwork
                isLoading={profileSave.isPending}
                onPress={submitForm}
            />
        </>
    );

    return (
        <PageFrame isTinted dock={dock}>
            <TabHeader eyebrow={t("onboarding.eyebrow")} title={t("onboarding.title")} />
            <Card isPanel className="gap-4">
                <ProfileFields control={control} />
            </Card>
            <Checkbox
                label={t("score:consent.wording")}
                isChecked={hasConsented}
                onChange={setHasConsented}
            />
            <AppText variant="meta" tone="muted" className="-mt-4 ml-9">
                {t("score:consent.reassurance")}
            </AppText>
            <SignOutButton />
        </PageFrame>
    );
}
