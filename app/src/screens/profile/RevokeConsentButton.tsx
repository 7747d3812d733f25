import type { Consent } from "@seedhi/core/api/consents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import ConfirmSheet from "../../components/ConfirmSheet";
import { useRevokeConsent } from "../../queries/privacy";

interface RevokeConsentButtonProps {
    consent: Consent;
}

export default function RevokeConsentButton({ consent }: RevokeConsentButtonProps) {
    const { t } = useTranslation("privacy");
    const revocation = useRevokeConsent();
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = () => setIsOpen(false);
    const { id, kind, recipientName } = consent;

    return (
        <>
            <Button
                label={t("consents.revoke")}
                variant="secondary"
                requiresNetwork
                onPress={() => setIsOpen(true)}
            />
            <ConfirmSheet
                isOpen={isOpen}
                onClose={closeSheet}
                title={t("consents.revokeTitle")}
                message={t(`consents.${kind}.consequence`, { lenderName: recipientName })}
                confirmLabel={t("consents.revokeConfirm")}
                mutation={revocation}
                onConfirm={() => revocation.mutate({ params: { id } }, { onSuccess: closeSheet })}
            />
        </>
    );
}
