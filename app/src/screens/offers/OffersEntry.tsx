import BadgeCheck from "lucide-react-native/icons/badge-check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import ListRow from "../../components/ListRow";
import { useRankedCards } from "../../queries/cards";
import { useCardStandings, useIncomeOverview } from "../../queries/offers";
import { useIsSignedIn } from "../../queries/session";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { useSubmittedApplications } from "../applications/useSubmittedApplications";
import { useRunWhenSignedIn } from "../shared/useRunWhenSignedIn";
import MissingInputRow from "./MissingInputRow";
import OfferPreview from "./OfferPreview";

/** The Cards tab's link to Offers. It counts the standings, so that the tab need not load offers. */
export default function OffersEntry() {
    const { t } = useTranslation("offers");
    const navigation = useAppNavigation();
    const isSignedIn = useIsSignedIn();
    const runWhenSignedIn = useRunWhenSignedIn();
    const standings = useCardStandings();
    const rankedCards = useRankedCards().data ?? [];
    const applications = useSubmittedApplications();
    const incomeOverview = useIncomeOverview().data;

    if (incomeOverview?.profile === null) return <MissingInputRow missingInput="income" />;

    const qualifiedIds = [...standings]
        .filter(([, { status }]) => status !== "not_eligible")
        .map(([cardId]) => cardId);
    const count = qualifiedIds.length;
    // The preview has no space for a deposit or an audience restriction.
    const previewCards = rankedCards.filter(
        ({ id, types, audience }) =>
            qualifiedIds.includes(id) &&
            !applications.has(id) &&
            audience === null &&
            !types.includes("secured"),
    );

    return (
        <Card
            className="gap-3"
            onPress={() => runWhenSignedIn(() => navigation.navigate("Offers"))}
        >
            <View className="-my-2.5">
                <ListRow
                    isBare
                    icon={BadgeCheck}
                    iconTone="positive"
                    title={count > 0 ? t("entry.count", { count }) : t("entry.title")}
                    subtitle={t(isSignedIn ? "entry.subtitle" : "entry.guestSubtitle")}
                    trailing={<Icon icon={ChevronRight} tone="muted" />}
                />
            </View>
            {previewCards.length > 0 && <OfferPreview cards={previewCards} />}
        </Card>
    );
}
