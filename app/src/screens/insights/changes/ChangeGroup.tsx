import type { ReportChange } from "@seedhi/core/api/changes";
import { describeChange } from "@seedhi/core/locales/describeChange";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import IconTile from "../../../components/IconTile";
import Section from "../../../components/Section";
import type { Tone } from "../../../theme/colors";
import { FACTOR_ICONS } from "../../shared/factorIcons";

const EFFECT_TONES: Record<ReportChange["effect"], Tone> = {
    hurts: "negative",
    helps: "positive",
    neutral: "muted",
};

interface ChangeGroupProps {
    effect: ReportChange["effect"];
    changes: ReportChange[];
}

export default function ChangeGroup({ effect, changes }: ChangeGroupProps) {
    const { t, i18n } = useTranslation("insightScreens");
    if (changes.length === 0) return null;

    return (
        <Section title={t(`changes.groups.${effect}`)}>
            <Card className="gap-4">
                {changes.map((change, index) => {
                    const { title, subject, detail } = describeChange(i18n, change);
                    return (
                        <View key={index} accessible className="flex-row gap-3">
                            <IconTile
                                icon={FACTOR_ICONS[change.factor]}
                                tone={EFFECT_TONES[effect]}
                            />
                            <View className="flex-1 justify-center">
                                <AppText weight="semibold">{title}</AppText>
                                {subject !== null && <AppText variant="meta">{subject}</AppText>}
                                <AppText variant="meta" tone="muted">
                                    {detail}
                                </AppText>
                            </View>
                        </View>
                    );
                })}
            </Card>
        </Section>
    );
}
