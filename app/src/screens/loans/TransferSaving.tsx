import type { Paise } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import { getChangeTone } from "../../theme/colors";

interface TransferSavingProps {
    /** Negative for a loss. */
    saving: Paise;
}

export default function TransferSaving({ saving }: TransferSavingProps) {
    const { t } = useTranslation("loans");
    return (
        <AppText weight="bold" tone={getChangeTone(saving)}>
            {t(saving < 0 ? "transfer.loss" : "transfer.saving", { amount: Math.abs(saving) })}
        </AppText>
    );
}
