import type { DeletionSummary } from "@seedhi/core/api/privacy";
import { useTranslation } from "react-i18next";

/** Returns a function that says what a kept record is, why it is kept and for how long. */
export function useKeptRecordText() {
    const { t } = useTranslation("privacy");
    return ({ category, years, keptUntil }: DeletionSummary["keptRecords"][number]) => ({
        title: t(`retention.${category}.title`),
        reason: t(`retention.${category}.reason`),
        period:
            keptUntil === null
                ? t("deletion.keptAfterSettlement", { years })
                : t("deletion.keptUntil", { date: keptUntil }),
    });
}
