import type { LoanQuote } from "@seedhi/core/api/loans";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import GradientCard from "../../components/GradientCard";

interface QuoteHeroProps {
    productName: string;
    /** Undefined while the amount or tenure is invalid. The card keeps its height. */
    quote: LoanQuote | undefined;
}

export default function QuoteHero({ productName, quote }: QuoteHeroProps) {
    const { t } = useTranslation("loans");
    return (
        <GradientCard variant="navy">
            <View accessible aria-live="polite" className="gap-1">
                <AppText
                    variant="label"
                    tone="inverse"
                >{`${t("facts.emi")} · ${productName}`}</AppText>
                <AppText variant="hero" tone="inverse">
                    {quote ? formatRupees(quote.emi) : "–"}
                </AppText>
                <AppText tone="inverse">
                    {quote
                        ? t("offer.rates", { rate: quote.ratePct, apr: quote.aprPct })
                        : t("offer.invalidSize")}
                </AppText>
            </View>
        </GradientCard>
    );
}
