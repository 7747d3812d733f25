import { useTranslation } from "react-i18next";
import AppText from "./AppText";
import Button from "./Button";
import ErrorNotice from "./ErrorNotice";
import Sheet, { type SheetProps } from "./Sheet";

interface ConfirmSheetProps extends SheetProps {
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    onConfirm: () => void;
    /** The mutation that `onConfirm` starts. */
    mutation: { isPending: boolean; error: Error | null };
}

/** Asks before an action that cannot be undone. */
export default function ConfirmSheet({
    message,
    confirmLabel,
    cancelLabel,
    onConfirm,
    mutation,
    children,
    ...sheetProps
}: ConfirmSheetProps) {
    const { t } = useTranslation();
    return (
        <Sheet {...sheetProps}>
            <AppText>{message}</AppText>
            {children}
            <ErrorNotice error={mutation.error} />
            <Button
                label={confirmLabel}
                variant="danger"
                requiresNetwork
                isLoading={mutation.isPending}
                onPress={onConfirm}
            />
            <Button
                label={cancelLabel ?? t("actions.cancel")}
                variant="text"
                onPress={sheetProps.onClose}
            />
        </Sheet>
    );
}
