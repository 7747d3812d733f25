import type { Chance, Eligibility } from "@seedhi/core/api/eligibility";
import { HIGH_CHANCE_BAND, MEDIUM_CHANCE_BAND } from "@seedhi/core/rules/eligibility/chance";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Meter from "../../components/Meter";
import Notice from "../../components/Notice";
import { CHANCE_TONES } from "./StandingBadge";

const SEGMENTS: Chance[] = ["low", "medium", "high"];

interface ChanceMeterProps {
    eligibility: Eligibility;
}

export default function ChanceMeter({ eligibility }: ChanceMeterProps) {
    const { t } = useTranslation("offers");
    const { status, chance, rules, foirPct, newEmi } = eligibility;
    const contradictsLender = status === "not_eligible" && chance !== "low";
    if (!chance || status === "pre_approved" || contradictsLender) return null;

    const failedCount = rules.filter((result) => result.status === "not_met").length;
    const tone = CHANCE_TONES[chance];
    const { minScore, maxFoirPct } = chance === "low" ? MEDIUM_CHANCE_BAND : HIGH_CHANCE_BAND;
    return (
        <View accessible className="gap-2">
            <View className="flex-row justify-between gap-3">
                <AppText weight="semibold" className="flex-1">
                    {t("chance.title")}
                </AppText>
                <AppText weight="bold" tone={tone}>
                    {t(`chance.bands.${chance}`)}
                </AppText>
            </View>
            <View className="flex-row gap-1">
                {SEGMENTS.map((segment, index) => (
                    <View key={segment} className="flex-1">
                        <Meter tone={tone} percent={index <= SEGMENTS.indexOf(chance) ? 100 : 0} />
                    </View>
                ))}
            </View>
            {status === "indicative" && failedCount > 0 && (
                <Notice
                    tone="warning"
                    message={t("chance.unmetCriteria", { count: failedCount })}
                />
            )}
            <AppText variant="meta" tone="muted">
                {t(`chance.explanations.${chance}`, { minScore, maxFoirPct })}
                {foirPct !== null && ` ${t("chance.basis", { foirPct, newEmi })}`}
            </AppText>
        </View>
    );
}
