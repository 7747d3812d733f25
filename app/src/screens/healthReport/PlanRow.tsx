import type { Subscription } from "@seedhi/core/api/subscription";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { describePlan } from "./describePlan";

interface PlanRowProps {
    subscription: Subscription;
}

export default function PlanRow({ subscription }: PlanRowProps) {
    const { t, i18n } = useTranslation("healthReport");
    const navigation = useAppNavigation();
    const { label, message, tone } = describePlan(i18n, subscription);

    return (
        <Pressable
            role="button"
            onPress={() => navigation.navigate("Subscription")}
            className="-mt-2 min-h-12 flex-row items-center gap-2 active:opacity-60"
        >
            <Badge label={label} tone={tone} />
            <AppText variant="label" weight="regular" tone="muted" className="flex-1">
                {message}
            </AppText>
            <AppText variant="label" tone="brand">
                {t("plan.manage")}
            </AppText>
        </Pressable>
    );
}
