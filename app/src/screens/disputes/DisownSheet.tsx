import type { Finding } from "@seedhi/core/api/disputes";
import { getDisputeTarget } from "@seedhi/core/rules/disputes/claims";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet";
import Notice from "../../components/Notice";
import { useCreateDispute } from "../../queries/disputes";
import { describeClaim } from "./describeClaim";

interface DisownSheetProps {
    finding: Finding;
    /** Why the entry might be the user's after all. */
    caution: string;
    isOpen: boolean;
    onClose: () => void;
    onCreated: (disputeId: string) => void;
}

export default function DisownSheet({
    finding,
    caution,
    onCreated,
    ...sheetProps
}: DisownSheetProps) {
    const { t, i18n } = useTranslation("disputes");
    const creation = useCreateDispute();
    return (
        <ConfirmSheet
            {...sheetProps}
            title={t("entries.confirmTitle")}
            message={describeClaim(i18n, finding).entryLabel}
            confirmLabel={t("entries.confirm")}
            mutation={creation}
            onConfirm={() =>
                creation.mutate(
                    { body: getDisputeTarget(finding) },
                    { onSuccess: ({ id }) => onCreated(id) },
                )
            }
        >
            <Notice message={caution} />
        </ConfirmSheet>
    );
}
