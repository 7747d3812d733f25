import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import FactList from "../../components/FactList";
import QueryView from "../../components/QueryView";
import { useCardCriteria } from "../../queries/offers";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { describeRequirement } from "./describeRule";

interface GuestCriteriaPanelProps {
    productId: string;
}

export default function GuestCriteriaPanel({ productId }: GuestCriteriaPanelProps) {
    const { t } = useTranslation("offers");
    const navigation = useAppNavigation();
    return (
        <QueryView query={useCardCriteria(productId)}>
            {({ source, rules, isSecured }) => (
                <Card isPanel className="gap-4">
                    <FactList
                        facts={[
                            isSecured && {
                                label: t("rules.score"),
                                value: t("requirements.notNeeded"),
                            },
                            ...rules.map((result) => ({
                                label: t(`rules.${result.rule}`),
                                value: describeRequirement(t, result),
                            })),
                        ]}
                    />
                    {source === "indicative" && (
                        <AppText variant="meta" tone="muted">
                            {t("verdicts.indicative")}
                        </AppText>
                    )}
                    <Button
                        variant="secondary"
                        label={t("signInToCheck")}
                        onPress={() => navigation.navigate("Auth")}
                    />
                </Card>
            )}
        </QueryView>
    );
}
