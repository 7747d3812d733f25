import type { DisputeClock } from "@seedhi/core/api/disputes";
import { RESOLUTION_DAYS } from "@seedhi/core/rules/disputes/disputeClock";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import FigureRow from "../../components/FigureRow";
import Meter from "../../components/Meter";
import Notice from "../../components/Notice";
import { useRuntime } from "../../queries/runtime";
import { useDateFormat } from "../../utils/useDateFormat";

const OMBUDSMAN_URL = "https://cms.rbi.org.in";

interface ClockPanelProps {
    clock: DisputeClock;
    onChangeDate: () => void;
}

export default function ClockPanel({ clock, onChangeDate }: ClockPanelProps) {
    const { t } = useTranslation("disputes");
    const { services } = useRuntime();
    const { formatDate } = useDateFormat();
    const { filedOn, dueOn, remainingDays, compensation } = clock;
    const isOverdue = remainingDays < 0;

    function getHeadline(): string {
        if (remainingDays === 0) return t("clock.dueToday");
        return t(isOverdue ? "clock.daysOver" : "clock.daysLeft", {
            count: Math.abs(remainingDays),
        });
    }

    return (
        <Card isPanel className="gap-4 pb-2">
            <AppText variant="hero" tone={isOverdue ? "negative" : "ink"} className="text-center">
                {getHeadline()}
            </AppText>
            <Meter
                percent={100 * (1 - remainingDays / RESOLUTION_DAYS)}
                tone={isOverdue ? "negative" : "brand"}
            />
            <FigureRow
                figures={[
                    { label: t("clock.filedOn"), value: formatDate(filedOn) },
                    { label: t("clock.dueOn"), value: formatDate(dueOn) },
                ]}
            />
            {isOverdue ? (
                <>
                    <Notice
                        tone="warning"
                        title={t("clock.compensation", { amount: compensation })}
                        message={t("clock.escalation")}
                    />
                    <Button
                        label={t("clock.openOmbudsman")}
                        icon={ExternalLink}
                        variant="secondary"
                        onPress={() => void services.openWebPage(OMBUDSMAN_URL)}
                    />
                </>
            ) : (
                <AppText variant="label" weight="regular" tone="muted" className="text-center">
                    {t("clock.rule")}
                </AppText>
            )}
            <Button
                label={t("clock.changeDate")}
                variant="text"
                className="-mt-2"
                onPress={onChangeDate}
            />
        </Card>
    );
}
