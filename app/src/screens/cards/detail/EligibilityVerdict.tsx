import type { Eligibility } from "@seedhi/core/api/eligibility";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Badge from "../../../components/Badge";
import Button from "../../../components/Button";
import { useCardEligibility } from "../../../queries/offers";
import { useIsSignedIn } from "../../../queries/session";
import { useAppNavigation } from "../../../utils/useAppNavigation";
import { useMissingInputAction } from "../../offers/useMissingInputAction";

interface EligibilityVerdictProps {
    cardId: string;
}

/** The one-line answer on a gradient card, or else the action that leads to an answer. */
export default function EligibilityVerdict({ cardId }: EligibilityVerdictProps) {
    const { t } = useTranslation(["cards", "offers", "common"]);
    const navigation = useAppNavigation();
    const isSignedIn = useIsSignedIn();
    const supplyInput = useMissingInputAction();
    const { data: eligibility, error, refetch } = useCardEligibility(cardId);

    function describeAnswer({ status, rules }: Eligibility): { answer: string; basis: string } {
        const counts = {
            metCount: rules.filter((rule) => rule.status === "met").length,
            ruleCount: rules.length,
        };
        if (status === "pre_approved" || rules.length === 0)
            return {
                answer: t(`offers:statuses.${status}`),
                basis: t(`offers:verdicts.${status}`),
            };
        if (status === "indicative")
            return { answer: t("verdict.unconfirmed"), basis: t("verdict.typicalRules", counts) };
        return { answer: t(`offers:statuses.${status}`), basis: t("verdict.lenderRules", counts) };
    }

    const renderAction = (label: string, onPress: () => void, isLoading = false) => (
        <Button
            label={label}
            variant="secondary"
            isLoading={isLoading}
            onPress={onPress}
            className="mt-2"
        />
    );
    if (!isSignedIn) return renderAction(t("verdict.signIn"), () => navigation.navigate("Auth"));
    if (!eligibility) {
        const label = t(error ? "common:actions.retry" : "common:state.loading");
        return renderAction(label, () => void refetch(), !error);
    }

    const { status, chance, missingInput } = eligibility;
    if (missingInput && (status === "incomplete" || status === "indicative"))
        return renderAction(t(`offers:missingInputs.${missingInput}.action`), () =>
            supplyInput(missingInput),
        );

    const { answer, basis } = describeAnswer(eligibility);
    return (
        <View accessible>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <AppText variant="heading" tone="inverse">
                    {answer}
                </AppText>
                {status === "pre_qualified" && chance && (
                    <Badge tone="inverse" label={t(`offers:chances.${chance}`)} />
                )}
            </View>
            <AppText variant="meta" tone="inverse">
                {basis}
            </AppText>
        </View>
    );
}
