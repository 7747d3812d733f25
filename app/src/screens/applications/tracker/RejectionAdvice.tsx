import type { Application } from "@seedhi/core/api/applications";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Notice from "../../../components/Notice";
import { useAppNavigation } from "../../../utils/useAppNavigation";

interface RejectionAdviceProps {
    rejection: NonNullable<Application["rejection"]>;
    isCard: boolean;
}

/** Returns null for documents, where the page's own "Ask an expert" button is the next step. */
function getNextRoute({ rejection: { code }, isCard }: RejectionAdviceProps) {
    if (code === "documents") return null;
    if (code !== "income" && code !== "other") return "Score";
    return isCard ? "Offers" : "Loans";
}

export default function RejectionAdvice({ rejection, isCard }: RejectionAdviceProps) {
    const { t } = useTranslation("applications");
    const navigation = useAppNavigation();
    const nextRoute = getNextRoute({ rejection, isCard });
    const routeActions = {
        Score: () => navigation.navigate("ScoreTab", { screen: "Score", pop: true }),
        Loans: () => navigation.navigate("LoansTab", { screen: "Loans", pop: true }),
        Offers: () => navigation.navigate("Offers"),
    };

    return (
        <>
            <Notice tone="negative" title={t("rejection.title")} message={rejection.reason} />
            <Card className="gap-2">
                <AppText variant="row">{t("rejection.nextTitle")}</AppText>
                <AppText tone="muted">{t(`rejection.advice.${rejection.code}`)}</AppText>
                {nextRoute && (
                    <Button
                        label={t(`rejection.actions.${nextRoute}`)}
                        className="mt-2"
                        onPress={routeActions[nextRoute]}
                    />
                )}
            </Card>
        </>
    );
}
