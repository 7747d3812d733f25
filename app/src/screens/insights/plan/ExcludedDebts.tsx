import type { OverdueDebt } from "@seedhi/core/api/insights";
import { describeAccount } from "@seedhi/core/locales/describeAccount";
import { useTranslation } from "react-i18next";
import Notice from "../../../components/Notice";
import Section from "../../../components/Section";

interface ExcludedDebtsProps {
    overdueDebts: OverdueDebt[];
}

export default function ExcludedDebts({ overdueDebts }: ExcludedDebtsProps) {
    const { t, i18n } = useTranslation("plan");
    if (overdueDebts.every(({ exclusion }) => exclusion === null)) return null;
    return (
        <Section title={t("excludedTitle")}>
            {overdueDebts.map(
                ({ account, overdueAmount, exclusion }) =>
                    exclusion !== null && (
                        <Notice
                            key={account.key}
                            tone="warning"
                            title={describeAccount(i18n, account)}
                            message={t(`exclusions.${exclusion}`, { amount: overdueAmount })}
                        />
                    ),
            )}
        </Section>
    );
}
