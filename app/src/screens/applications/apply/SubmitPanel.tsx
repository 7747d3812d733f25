import type { Application, ApplicationPreview, ProductChoice } from "@seedhi/core/api/applications";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Checkbox from "../../../components/Checkbox";
import ErrorNotice from "../../../components/ErrorNotice";
import { useIsUploading, type useSubmitApplication } from "../../../queries/applications";
import { useAppNavigation } from "../../../utils/useAppNavigation";

interface SubmitPanelProps {
    choice: ProductChoice;
    preview: ApplicationPreview;
    draft: Application | undefined;
    submission: ReturnType<typeof useSubmitApplication>;
}

export default function SubmitPanel({ choice, preview, draft, submission }: SubmitPanelProps) {
    const { t } = useTranslation("applications");
    const navigation = useAppNavigation();
    const isUploading = useIsUploading();
    const { lenderName, termsVersion, requiredDocuments, sharedFields } = preview;
    // Consent belongs to one version of the terms, so the box clears itself when they change.
    const [consentedVersion, setConsentedVersion] = useState<string | null>(null);
    const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
    const hasConsent = consentedVersion === termsVersion;

    if (preview.isIncomeMissing) {
        return (
            <>
                <AppText tone="muted" className="text-center">
                    {t("apply.incomeNeeded", { lenderName })}
                </AppText>
                <Button
                    label={t("apply.addIncome")}
                    onPress={() => navigation.navigate("Eligibility")}
                />
            </>
        );
    }

    function submitApplication(): void {
        setHasTriedToSubmit(true);
        if (hasConsent) submission.mutate({ body: { ...choice, termsVersion, consent: true } });
    }

    const uploadedTypes = draft?.documents.map(({ type }) => type) ?? [];
    const missingCount = requiredDocuments.filter((type) => !uploadedTypes.includes(type)).length;
    const fieldNames = sharedFields.map((field) => t(`sharedFields.${field}`));
    const fields = t("apply.fieldList", {
        leadingFields: fieldNames.slice(0, -1).join(", "),
        lastField: fieldNames.at(-1),
    });

    return (
        <>
            {missingCount > 0 ? (
                <AppText tone="muted" className="text-center">
                    {t("apply.documentsLeft", { count: missingCount })}
                </AppText>
            ) : (
                <Checkbox
                    label={t("apply.consent", { fields, lenderName })}
                    isChecked={hasConsent}
                    errorCause={
                        hasTriedToSubmit && !hasConsent ? "sharing_consent_required" : undefined
                    }
                    onChange={(isChecked) => setConsentedVersion(isChecked ? termsVersion : null)}
                />
            )}
            <ErrorNotice error={submission.error} />
            <Button
                label={t("apply.submit")}
                requiresNetwork
                isDisabled={missingCount > 0 || isUploading}
                isLoading={submission.isPending}
                onPress={submitApplication}
            />
        </>
    );
}
