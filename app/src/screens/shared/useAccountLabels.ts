import {
    describeAccountProduct,
    describeLender,
    type NamedAccount,
} from "@seedhi/core/locales/describeAccount";
import { useTranslation } from "react-i18next";

export function useAccountLabels() {
    const { i18n } = useTranslation();
    return {
        getLenderLabel: ({ lenderName }: Pick<NamedAccount, "lenderName">) =>
            describeLender(i18n, lenderName),
        getAccountLabel: (account: NamedAccount) => describeAccountProduct(i18n, account),
    };
}
