import { instrumentSchema } from "@seedhi/core/api/invest";
import { calculateHoldingTotals } from "@seedhi/core/rules/invest/holdingTotals";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import Section from "../../components/Section";
import { useHoldings, useInstruments } from "../../queries/invest";
import { useIsUnavailable } from "../../queries/payments";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { useRunWhenSignedIn } from "../shared/useRunWhenSignedIn";
import { KIND_ICONS } from "./kindIcons";

export default function InvestSection() {
    const { t } = useTranslation("invest");
    const navigation = useAppNavigation();
    const runWhenSignedIn = useRunWhenSignedIn();
    const isUnavailable = useIsUnavailable("invest");
    const instruments = useInstruments().data?.instruments;
    const { value } = calculateHoldingTotals(useHoldings().data?.holdings ?? []);

    const kindRows = instrumentSchema.shape.kind.options.map((kind) => {
        const rate = instruments?.find((instrument) => instrument.kind === kind)?.ytmPct;
        return (
            <ListRow
                key={kind}
                icon={KIND_ICONS[kind]}
                title={t(`kinds.${kind}.plural`)}
                subtitle={rate === undefined ? undefined : t(`kinds.${kind}.best`, { rate })}
                onPress={() => navigation.navigate("Invest", { kind })}
            />
        );
    });

    return (
        <Section title={t("title")}>
            {isUnavailable ? <Notice message={t("errors.invest_unavailable")} /> : kindRows}
            <ListRow
                icon={TrendingUp}
                iconTone="positive"
                title={t("holdings.title")}
                subtitle={value > 0 ? t("holdings.summary", { amount: value }) : t("holdings.hint")}
                onPress={() => runWhenSignedIn(() => navigation.navigate("Holdings"))}
            />
        </Section>
    );
}
