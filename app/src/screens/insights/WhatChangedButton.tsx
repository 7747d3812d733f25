import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import { useAppNavigation } from "../../utils/useAppNavigation";

interface WhatChangedButtonProps {
    snapshotId: string;
    variant: "onGradient" | "secondary";
}

export default function WhatChangedButton({ snapshotId, variant }: WhatChangedButtonProps) {
    const { t } = useTranslation("insightScreens");
    const navigation = useAppNavigation();
    return (
        <Button
            label={t("changes.open")}
            variant={variant}
            onPress={() => navigation.navigate("Changes", { snapshotId })}
        />
    );
}
