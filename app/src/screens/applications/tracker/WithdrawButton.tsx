import type { Application } from "@seedhi/core/api/applications";
import { canWithdraw } from "@seedhi/core/rules/applicationStatus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import ConfirmSheet from "../../../components/ConfirmSheet";
import { useWithdrawApplication } from "../../../queries/applications";

interface WithdrawButtonProps {
    application: Application;
}

/** The sheet outlives the button, so that it can explain a decision that arrived first. */
export default function WithdrawButton({
    application: { id, status, lenderName },
}: WithdrawButtonProps) {
    const { t } = useTranslation("applications");
    const [isConfirming, setIsConfirming] = useState(false);
    const withdrawal = useWithdrawApplication();
    const closeSheet = () => setIsConfirming(false);

    return (
        <>
            {canWithdraw(status) && (
                <Button
                    label={t("withdraw.action")}
                    variant="dangerText"
                    requiresNetwork
                    onPress={() => setIsConfirming(true)}
                />
            )}
            <ConfirmSheet
                title={t("withdraw.title")}
                message={t("withdraw.message", { lenderName })}
                confirmLabel={t("withdraw.confirm")}
                cancelLabel={t("withdraw.cancel")}
                isOpen={isConfirming}
                mutation={withdrawal}
                onClose={closeSheet}
                onConfirm={() => withdrawal.mutate({ params: { id } }, { onSuccess: closeSheet })}
            />
        </>
    );
}
