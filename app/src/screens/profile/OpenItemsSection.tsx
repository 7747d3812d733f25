import type { DeletionSummary } from "@seedhi/core/api/privacy";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import Section from "../../components/Section";

type OpenItemsSectionProps = Pick<DeletionSummary, "openItems">;

export default function OpenItemsSection({ openItems }: OpenItemsSectionProps) {
    const { t } = useTranslation("privacy");
    if (openItems.length === 0) return null;

    return (
        <Section title={t("deletion.openTitle")}>
            <Notice tone="warning" message={t("deletion.openMessage")} />
            {openItems.map(({ kind, title, reference, amount }) => (
                <Card key={`${kind}:${reference}`} className="pt-1.5">
                    <ListRow
                        isBare
                        title={title}
                        subtitle={t(`deletion.openKinds.${kind}`)}
                        value={formatRupees(amount)}
                    />
                    <View className="rounded-xl bg-inset px-3 py-2">
                        <AppText variant="meta" tone="muted">
                            {t("deletion.reference")}
                        </AppText>
                        <AppText selectable variant="label">
                            {reference}
                        </AppText>
                    </View>
                </Card>
            ))}
        </Section>
    );
}
