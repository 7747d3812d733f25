import type { FactorEvidence } from "@seedhi/core/api/score";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import Section from "../../../components/Section";
import { useDateFormat } from "../../../utils/useDateFormat";
import { useAccountLabels } from "../../shared/useAccountLabels";

export default function CreditAgeEvidence({ accounts }: FactorEvidence) {
    const { t } = useTranslation(["score", "credit"]);
    const { formatMonth } = useDateFormat();
    const { getLenderLabel, getAccountLabel } = useAccountLabels();
    if (accounts.length === 0) return null;

    return (
        <Section title={t("evidence.ageTitle")}>
            <Card className="py-2">
                {accounts.map((account) => (
                    <ListRow
                        key={account.key}
                        isBare
                        title={getLenderLabel(account)}
                        subtitle={getAccountLabel(account)}
                        trailing={
                            <View className="items-end">
                                <AppText weight="semibold">
                                    {account.openedOn === null
                                        ? "–"
                                        : formatMonth(account.openedOn)}
                                </AppText>
                                <AppText
                                    variant="meta"
                                    tone={account.isOpen ? "positive" : "muted"}
                                >
                                    {t(
                                        account.isOpen
                                            ? "credit:accountOpen"
                                            : "credit:accountClosed",
                                    )}
                                </AppText>
                            </View>
                        }
                    />
                ))}
            </Card>
        </Section>
    );
}
