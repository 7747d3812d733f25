import type { ConsentKind } from "@seedhi/core/api/consents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import Sheet from "../../components/Sheet";
import { useGrantConsent } from "../../queries/score";

const WORDING_KEYS = {
    bureau_pull: "score:consent.wording",
    marketing: "consents.marketing.wording",
} as const;

interface GrantConsentButtonProps {
    kind: Exclude<ConsentKind, "lender_share">;
}

export default function GrantConsentButton({ kind }: GrantConsentButtonProps) {
    const { t } = useTranslation(["privacy", "score"]);
    const grant = useGrantConsent();
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = () => setIsOpen(false);

    return (
        <>
            <Button
                label={t("consents.grant")}
                variant="secondary"
                requiresNetwork
                onPress={() => setIsOpen(true)}
            />
            <Sheet title={t(`consents.${kind}.title`)} isOpen={isOpen} onClose={closeSheet}>
                <AppText>{t(WORDING_KEYS[kind])}</AppText>
                <ErrorNotice error={grant.error} />
                <Button
                    label={t("consents.agree")}
                    requiresNetwork
                    isLoading={grant.isPending}
                    onPress={() => grant.mutate({ body: { kind } }, { onSuccess: closeSheet })}
                />
            </Sheet>
        </>
    );
}
