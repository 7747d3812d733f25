import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import ConfirmSheet from "../../../components/ConfirmSheet";
import { useDiscardDraft } from "../../../queries/applications";
import { useAppNavigation } from "../../../utils/useAppNavigation";

interface DiscardDraftButtonProps {
    draftId: string;
}

export default function DiscardDraftButton({ draftId }: DiscardDraftButtonProps) {
    const { t } = useTranslation("applications");
    const navigation = useAppNavigation();
    const [isConfirming, setIsConfirming] = useState(false);
    const discard = useDiscardDraft(() => navigation.goBack());

    return (
        <>
            <Button
                label={t("discard.action")}
                variant="dangerText"
                requiresNetwork
                onPress={() => setIsConfirming(true)}
            />
            <ConfirmSheet
                title={t("discard.title")}
                message={t("discard.message")}
                confirmLabel={t("discard.confirm")}
                isOpen={isConfirming}
                mutation={discard}
                onClose={() => setIsConfirming(false)}
                onConfirm={() => discard.mutate({ params: { id: draftId } })}
            />
        </>
    );
}
