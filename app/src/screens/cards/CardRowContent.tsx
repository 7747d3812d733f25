import type { TopRate } from "@seedhi/core/api/cards";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import type { RankedCard } from "../../queries/cards";
import { getChangeTone } from "../../theme/colors";
import CardArt from "./CardArt";
import { formatWorth } from "./formatWorth";

// In unscaled points. Below it, the art would leave the name one word a line.
const MIN_WIDTH_FOR_ART = 300;

export interface CardRowContentProps {
    card: RankedCard;
    badge?: ReactNode;
    showsFirstYear?: boolean;
}

export default function CardRowContent({
    card,
    badge,
    showsFirstYear = false,
}: CardRowContentProps) {
    const { t } = useTranslation("cards");
    const { width, fontScale } = useWindowDimensions();
    const { audience, redemptionBrand, minDeposit, annualFeeWithGst, topRate } = card;
    const worth = showsFirstYear ? card.netFirstYear : card.netYearly;
    const hasBadges =
        Boolean(badge) || audience !== null || redemptionBrand !== null || minDeposit !== null;

    function describeScope(rate: TopRate): string {
        if (rate.scope === "category") return t(`categories.${rate.category}`);
        if (rate.scope === "merchant") return rate.merchantName;
        return t(rate.scope === "upi" ? "types.upi" : "rules.mostSpending");
    }

    function describeFee(): string {
        if (card.isLifetimeFree) return t("fee.lifetimeFree");
        return annualFeeWithGst === 0
            ? t("fee.noAnnual")
            : t("fee.yearly", { amount: annualFeeWithGst });
    }

    return (
        <View className="gap-3">
            <View className="flex-row items-center gap-3">
                {width / fontScale >= MIN_WIDTH_FOR_ART && <CardArt card={card} width={60} />}
                <View className="flex-1">
                    <AppText weight="semibold">{card.name}</AppText>
                    {topRate && (
                        <AppText variant="meta">
                            {t("row.topRate", {
                                percent: topRate.percent,
                                scope: describeScope(topRate),
                            })}
                        </AppText>
                    )}
                    <AppText variant="meta" tone="muted">
                        {describeFee()}
                    </AppText>
                </View>
                <View className="max-w-[40%] items-end">
                    <AppText variant="row" weight="bold" tone={getChangeTone(worth)}>
                        {formatWorth(worth)}
                    </AppText>
                    <AppText variant="meta" tone="muted">
                        {t(showsFirstYear ? "row.firstYear" : "row.yearly")}
                    </AppText>
                </View>
            </View>
            {hasBadges && (
                <View className="flex-row flex-wrap gap-2">
                    {badge}
                    {minDeposit !== null && (
                        <Badge tone="muted" label={t("row.deposit", { amount: minDeposit })} />
                    )}
                    {audience !== null && (
                        <Badge tone="warning" label={t(`audiences.${audience}`)} />
                    )}
                    {redemptionBrand !== null && (
                        <Badge
                            tone="muted"
                            label={t("row.closedLoop", { brand: redemptionBrand })}
                        />
                    )}
                </View>
            )}
        </View>
    );
}
