import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import Button from "../../../components/Button";
import Sheet from "../../../components/Sheet";

interface UnsavedChangesSheetProps {
    hasChanges: boolean;
    onSave: () => void;
}

/** Intercepts the back arrow, the back gesture and the hardware button while `hasChanges`. */
export default function UnsavedChangesSheet({ hasChanges, onSave }: UnsavedChangesSheetProps) {
    const { t } = useTranslation(["cards", "common"]);
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
    usePreventRemove(hasChanges, ({ data }) => {
        Keyboard.dismiss();
        setBlockedAction(data.action);
    });

    function saveChanges(): void {
        setBlockedAction(null);
        onSave();
    }

    function discardChanges(): void {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
    }

    return (
        <Sheet
            title={t("spending.unsavedTitle")}
            isOpen={blockedAction !== null}
            onClose={() => setBlockedAction(null)}
        >
            <Button label={t("common:actions.save")} onPress={saveChanges} />
            <Button label={t("spending.discard")} variant="dangerText" onPress={discardChanges} />
        </Sheet>
    );
}
