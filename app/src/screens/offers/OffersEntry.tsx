import BadgeCheck from "lucide-react-native/icons/badge-check";
import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow";
import { useCardStandings, useIncomeOverview } from "../../queries/offers";
import { useIsSignedIn } from "../../queries/session";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { useRunWhenSignedIn } from "../shared/useRunWhenSignedIn";
import MissingInputRow from "./MissingInputRow";

/** The Cards tab's link to Offers. It counts the standings, so that the tab need not load offers. */
export default function OffersEntry() {
    const { t } = useTranslation("offers");
    const navigation = useAppNavigation();
    const isSignedIn = useIsSignedIn();
    const runWhenSignedIn = useRunWhenSignedIn();
    const standings = useCardStandings();
    const incomeOverview = useIncomeOverview().data;

    if (incomeOverview?.profile === null) return <MissingInputRow missingInput="income" />;

    const count = [...standings.values()].filter(({ status }) => status !== "not_eligible").length;
    return (
        <ListRow
            icon={BadgeCheck}
            iconTone="positive"
            title={count > 0 ? t("entry.count", { count }) : t("entry.title")}
            subtitle={t(isSignedIn ? "entry.subtitle" : "entry.guestSubtitle")}
            onPress={() => runWhenSignedIn(() => navigation.navigate("Offers"))}
        />
    );
}
