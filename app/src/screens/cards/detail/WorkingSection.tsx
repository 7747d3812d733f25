import type { CardYear } from "@seedhi/core/rules/cards/cardValue";
import { explainCardValue } from "@seedhi/core/rules/cards/working";
import { formatRupees } from "@seedhi/core/rules/money";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Section from "../../../components/Section";
import SegmentedControl from "../../../components/SegmentedControl";
import { getChangeTone } from "../../../theme/colors";
import { useAppNavigation } from "../../../utils/useAppNavigation";
import type { ValuationProps } from "./valuation";
import WorkingRow from "./WorkingRow";

const YEARS: CardYear[] = ["first", "later"];

export default function WorkingSection({ terms, entries }: ValuationProps) {
    const { t } = useTranslation("cards");
    const navigation = useAppNavigation();
    const [year, setYear] = useState<CardYear>("later");
    const { lines, total } = explainCardValue(terms, entries, year);

    return (
        <Section
            title={t("working.title")}
            link={{ label: t("banner.edit"), onPress: () => navigation.navigate("Spending") }}
        >
            <SegmentedControl
                label={t("working.year")}
                options={YEARS.map((value) => ({ value, label: t(`working.years.${value}`) }))}
                selectedValue={year}
                onSelect={setYear}
            />
            <Card className="gap-3">
                {lines.map((line, index) => (
                    <WorkingRow key={index} line={line} terms={terms.source} />
                ))}
                {lines.length > 0 && <View className="h-px bg-line" />}
                <View accessible className="flex-row items-center gap-4">
                    <AppText variant="row" className="flex-1">
                        {t(`working.totals.${year}`)}
                    </AppText>
                    <AppText variant="section" tone={getChangeTone(total)}>
                        {formatRupees(total)}
                    </AppText>
                </View>
            </Card>
            <AppText variant="meta" tone="muted">
                {t("working.assumptions")}
            </AppText>
        </Section>
    );
}
