import type { CardTerms, Perk } from "@seedhi/core/api/cardTerms";
import type { LucideIcon } from "lucide-react-native";
import Armchair from "lucide-react-native/icons/armchair";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import Flag from "lucide-react-native/icons/flag";
import Fuel from "lucide-react-native/icons/fuel";
import Gift from "lucide-react-native/icons/gift";
import Plane from "lucide-react-native/icons/plane";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Utensils from "lucide-react-native/icons/utensils";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import Section from "../../../components/Section";
import { useTermLabels } from "../useTermLabels";

const PERK_ICONS: Record<Perk, LucideIcon> = {
    fuel_surcharge: Fuel,
    dining: Utensils,
    movies: Clapperboard,
    golf: Flag,
    insurance: ShieldCheck,
    concierge: ConciergeBell,
};

interface BenefitsSectionProps {
    benefits: CardTerms["benefits"];
}

export default function BenefitsSection({ benefits }: BenefitsSectionProps) {
    const { t } = useTranslation("cards");
    const { describeLounge } = useTermLabels();
    const { domesticLounge, internationalLounge, perks, extras } = benefits;
    const rows = [
        domesticLounge && {
            icon: Armchair,
            title: t("benefits.domesticLounge"),
            subtitle: describeLounge(domesticLounge),
        },
        internationalLounge && {
            icon: Plane,
            title: t("benefits.internationalLounge"),
            subtitle: describeLounge(internationalLounge),
        },
        ...perks.map((perk) => ({ icon: PERK_ICONS[perk], title: t(`perks.${perk}`) })),
        ...extras.map((title) => ({ icon: Gift, title })),
    ].filter((row) => row !== null);
    if (rows.length === 0) return null;

    return (
        <Section title={t("benefits.title")}>
            <Card>
                {rows.map((row, index) => (
                    <ListRow key={index} isBare {...row} />
                ))}
            </Card>
            <AppText variant="meta" tone="muted">
                {t("benefits.notCounted")}
            </AppText>
        </Section>
    );
}
