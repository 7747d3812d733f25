import type { ScoreOverview } from "@seedhi/core/api/score";
import { countDaysBetween, getIndianDate } from "@seedhi/core/rules/calendar";
import { CONSENT_RENEWAL_NOTICE_DAYS } from "@seedhi/core/api/consents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Checkbox from "../../components/Checkbox";
import ErrorNotice from "../../components/ErrorNotice";
import { useGrantConsent } from "../../queries/score";

interface ConsentPromptProps {
    overview: ScoreOverview;
}

function getPromptReason({ consentExpiresAt, outcome }: ScoreOverview) {
    if (consentExpiresAt === null) return outcome === "not_requested" ? "never" : "ended";
    const remainingDays = countDaysBetween(
        getIndianDate(new Date()),
        getIndianDate(consentExpiresAt),
    );
    return remainingDays <= CONSENT_RENEWAL_NOTICE_DAYS ? "ending" : null;
}

export default function ConsentPrompt({ overview }: ConsentPromptProps) {
    const { t } = useTranslation("score");
    const grant = useGrantConsent();
    const [isChecked, setIsChecked] = useState(false);
    const reason = getPromptReason(overview);
    if (reason === null) return null;

    return (
        <Card isPanel className="gap-2">
            <AppText variant="section">
                {t(`consent.${reason}`, { date: overview.consentExpiresAt })}
            </AppText>
            <AppText tone="muted">{t("consent.reassurance")}</AppText>
            <Checkbox label={t("consent.wording")} isChecked={isChecked} onChange={setIsChecked} />
            <ErrorNotice error={grant.error} />
            <Button
                label={t("consent.submit")}
                requiresNetwork
                isDisabled={!isChecked}
                isLoading={grant.isPending}
                onPress={() =>
                    grant.mutate(
                        { body: { kind: "bureau_pull" } },
                        { onSuccess: () => setIsChecked(false) },
                    )
                }
            />
        </Card>
    );
}
