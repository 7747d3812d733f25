import { formatMobile } from "@seedhi/core/rules/input/identity";
import Pencil from "lucide-react-native/icons/pencil";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import GradientCard from "../../components/GradientCard";
import Icon from "../../components/Icon";
import QueryView from "../../components/QueryView";
import { useAccount } from "../../queries/account";
import { useAppNavigation } from "../../utils/useAppNavigation";

export default function AccountCard() {
    const { t } = useTranslation("profile");
    const navigation = useAppNavigation();
    const accountQuery = useAccount();
    return (
        <QueryView query={accountQuery}>
            {({ phone, profile }) => (
                <GradientCard variant="blue" className="gap-4">
                    <View className="flex-row items-center gap-4">
                        <View className="size-14 items-center justify-center rounded-full bg-black/25">
                            <Icon icon={UserRound} tone="inverse" size={26} />
                        </View>
                        <View className="flex-1">
                            <AppText variant="heading" tone="inverse">
                                {profile?.name}
                            </AppText>
                            <AppText tone="inverse">{formatMobile(phone)}</AppText>
                        </View>
                    </View>
                    <Button
                        label={t("account.edit")}
                        variant="onGradient"
                        icon={Pencil}
                        onPress={() => navigation.navigate("EditProfile")}
                    />
                </GradientCard>
            )}
        </QueryView>
    );
}
