import HandCoins from "lucide-react-native/icons/hand-coins";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Card from "../../components/Card";
import IconTile from "../../components/IconTile";
import { useAppNavigation } from "../../utils/useAppNavigation";
import ApplicationStatusBadge from "../applications/ApplicationStatusBadge";
import { useSubmittedApplications } from "../applications/useSubmittedApplications";
import CardRow from "../cards/CardRow";
import type { RankedOffer } from "./rankOffers";
import StandingBadge from "./StandingBadge";

interface OfferRowProps {
    offer: RankedOffer;
}

export default function OfferRow({ offer }: OfferRowProps) {
    const { t } = useTranslation("offers");
    const navigation = useAppNavigation();
    const { card, firmOffer, productId } = offer;
    const application = useSubmittedApplications().get(productId);
    const badges = application ? (
        <ApplicationStatusBadge status={application.status} />
    ) : (
        <>
            <StandingBadge standing={offer} />
            {firmOffer && (
                <Badge
                    tone="muted"
                    label={t("firmOffer", {
                        amount: firmOffer.amountMax,
                        date: firmOffer.expiresOn,
                    })}
                />
            )}
        </>
    );

    if (card) return <CardRow card={card} badge={badges} />;
    return (
        <Card className="gap-3" onPress={() => navigation.navigate("LoanOffer", { productId })}>
            <View className="flex-row items-center gap-3">
                <IconTile icon={HandCoins} tone="positive" />
                <View className="flex-1">
                    <AppText weight="semibold">{offer.productName}</AppText>
                    <AppText variant="meta" tone="muted">
                        {offer.lenderName}
                    </AppText>
                </View>
                {typeof firmOffer?.ratePct === "number" && (
                    <AppText variant="row" weight="bold">
                        {firmOffer.ratePct}%
                    </AppText>
                )}
            </View>
            <View className="flex-row flex-wrap gap-2">{badges}</View>
        </Card>
    );
}
