import BadgeIndianRupee from "lucide-react-native/icons/badge-indian-rupee";
import ListChecks from "lucide-react-native/icons/list-checks";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ListRow from "../../components/ListRow";

const BENEFITS = [
    { name: "advice", icon: ListChecks, tone: "brand" },
    { name: "cards", icon: BadgeIndianRupee, tone: "warning" },
    { name: "privacy", icon: ShieldCheck, tone: "positive" },
] as const;

export default function BenefitList() {
    const { t } = useTranslation("auth");
    return (
        <View>
            {BENEFITS.map(({ name, icon, tone }) => (
                <ListRow
                    key={name}
                    isBare
                    icon={icon}
                    iconTone={tone}
                    title={t(`benefits.${name}.title`)}
                    subtitle={t(`benefits.${name}.detail`)}
                />
            ))}
        </View>
    );
}
