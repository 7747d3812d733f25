import { formatMobile } from "@seedhi/core/rules/input/identity";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import FactList from "../../components/FactList";
import { useAccount } from "../../queries/account";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { useDateFormat } from "../../utils/useDateFormat";

export default function SentDetails() {
    const { t } = useTranslation(["score", "auth"]);
    const { formatDate } = useDateFormat();
    const navigation = useAppNavigation();
    const account = useAccount().data;
    if (!account?.profile) return null;
    const { name, nameOnPan, dob, maskedPan } = account.profile;

    return (
        <>
            <View className="gap-3 rounded-2xl bg-inset p-4">
                <AppText weight="semibold">{t("sentDetails.title")}</AppText>
                <FactList
                    facts={[
                        { label: t("auth:fields.name"), value: nameOnPan ?? name },
                        { label: t("auth:fields.dob"), value: formatDate(dob) },
                        { label: t("auth:fields.pan"), value: maskedPan },
                        { label: t("auth:fields.phone"), value: formatMobile(account.phone) },
                    ]}
                />
            </View>
            <Button
                label={t("sentDetails.correct")}
                variant="secondary"
                onPress={() => navigation.navigate("EditProfile")}
            />
        </>
    );
}
