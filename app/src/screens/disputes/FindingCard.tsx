import type { Finding } from "@seedhi/core/api/disputes";
import { getDisputeTarget } from "@seedhi/core/rules/disputes/claims";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ErrorNotice from "../../components/ErrorNotice";
import { useCreateDispute, useDismissFinding } from "../../queries/disputes";
import { useAppNavigation } from "../../utils/useAppNavigation";
import ClaimHeading from "./ClaimHeading";
import { describeClaim } from "./describeClaim";

interface FindingCardProps {
    finding: Finding;
}

export default function FindingCard({ finding }: FindingCardProps) {
    const { t, i18n } = useTranslation("disputes");
    const navigation = useAppNavigation();
    const creation = useCreateDispute();
    const dismissal = useDismissFinding();
    const request = { body: getDisputeTarget(finding) };

    return (
        <Card className="gap-3">
            <ClaimHeading finding={finding} />
            <AppText>{describeClaim(i18n, finding).explanation}</AppText>
            <ErrorNotice error={creation.error ?? dismissal.error} />
            <View className="flex-row gap-2">
                <Button
                    label={t("finding.dismiss")}
                    variant="text"
                    className="flex-1"
                    requiresNetwork
                    isLoading={dismissal.isPending}
                    onPress={() => dismissal.mutate(request)}
                />
                <Button
                    label={t("finding.dispute")}
                    variant="secondary"
                    className="flex-1"
                    requiresNetwork
                    isLoading={creation.isPending}
                    onPress={() =>
                        creation.mutate(request, {
                            onSuccess: ({ id }) =>
                                navigation.navigate("Dispute", { disputeId: id }),
                        })
                    }
                />
            </View>
        </Card>
    );
}
