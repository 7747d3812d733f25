import type { Standing } from "@seedhi/core/api/eligibility";
import type { LoanProduct } from "@seedhi/core/api/loans";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Badge from "../../components/Badge";
import StandingBadge from "../offers/StandingBadge";

interface LoanBadgesProps {
    product: LoanProduct;
    standing?: Standing;
}

export default function LoanBadges({
    product: { needsNoDocuments, terms },
    standing,
}: LoanBadgesProps) {
    const { t } = useTranslation("loans");
    if (!standing && !needsNoDocuments && !terms.hasInstantDisbursal) return null;
    return (
        <View className="flex-row flex-wrap gap-2">
            <StandingBadge standing={standing} />
            {needsNoDocuments && <Badge tone="muted" label={t("badges.noDocuments")} />}
            {terms.hasInstantDisbursal && (
                <Badge tone="muted" label={t("badges.instantDisbursal")} />
            )}
        </View>
    );
}
