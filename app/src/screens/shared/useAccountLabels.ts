import type { AccountSummary } from "@seedhi/core/api/score";
import { useTranslation } from "react-i18next";

type NamedAccount = Pick<AccountSummary, "lenderName" | "numberSuffix" | "type">;

export function useAccountLabels() {
    const { t } = useTranslation("credit");
    return {
        getLenderLabel: ({ lenderName }: Pick<NamedAccount, "lenderName">) =>
            lenderName ?? t("unnamedLender"),
        getAccountLabel: ({ type, numberSuffix }: NamedAccount) =>
            numberSuffix === null
                ? t(`accountTypes.${type}`)
                : t("accountEnding", { type: t(`accountTypes.${type}`), suffix: numberSuffix }),
    };
}
