import { getTotalMonthlySpend } from "@seedhi/core/rules/cards/spend";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import AppText from "../../../components/AppText";
import GradientCard from "../../../components/GradientCard";
import Icon from "../../../components/Icon";
import { useSpendProfile } from "../../../queries/spendProfile";
import { useAppNavigation } from "../../../utils/useAppNavigation";

export default function SpendingBanner() {
    const { t } = useTranslation("cards");
    const navigation = useAppNavigation();
    const { profile, isDefault } = useSpendProfile();
    if (!profile) return null;

    return (
        <Pressable
            role="button"
            onPress={() => navigation.navigate("Spending")}
            className="active:opacity-80"
        >
            <GradientCard variant="navy">
                <View className="-my-1 flex-row items-center gap-3">
                    <View className="flex-1">
                        <AppText variant="meta" tone="inverse">
                            {t(isDefault ? "banner.typical" : "banner.own")}
                        </AppText>
                        <AppText variant="heading" tone="inverse">
                            {t("spending.perMonth", { amount: getTotalMonthlySpend(profile) })}
                        </AppText>
                        <AppText variant="meta" weight="semibold" tone="inverse">
                            {t(isDefault ? "banner.enter" : "banner.edit")}
                        </AppText>
                    </View>
                    <View className="size-11 items-center justify-center rounded-full bg-white/15">
                        <Icon icon={Pencil} tone="inverse" size={18} />
                    </View>
                </View>
            </GradientCard>
        </Pressable>
    );
}
