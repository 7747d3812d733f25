import type { DetailedAccount } from "@seedhi/core/api/healthReport";
import { describeAccountStatus } from "@seedhi/core/locales/describeAccountStatus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import type { Tone } from "../../theme/colors";
import { useAccountLabels } from "../shared/useAccountLabels";

const NON_ADVERSE_TONES: Partial<Record<DetailedAccount["status"], Tone>> = {
    open: "brand",
    closed: "muted",
};

interface AccountHeadingProps {
    account: DetailedAccount;
}

export default function AccountHeading({ account }: AccountHeadingProps) {
    const { t, i18n } = useTranslation("credit");
    const { getLenderLabel, getAccountLabel } = useAccountLabels();
    const { status, ownership } = account;
    const isShared = ownership !== "sole" && ownership !== "unknown";

    return (
        <View className="flex-row items-start gap-3">
            <View className="flex-1">
                <AppText variant="row">{getLenderLabel(account)}</AppText>
                <AppText variant="meta" tone="muted">
                    {getAccountLabel(account)}
                    {isShared && ` · ${t(`ownerships.${ownership}`)}`}
                </AppText>
            </View>
            <Badge
                label={describeAccountStatus(i18n, status)}
                tone={NON_ADVERSE_TONES[status] ?? "negative"}
            />
        </View>
    );
}
