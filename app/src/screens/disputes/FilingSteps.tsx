import type { Dispute } from "@seedhi/core/api/disputes";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Section from "../../components/Section";
import DisputePageButton from "./DisputePageButton";
import DisputeTextCard from "./DisputeTextCard";

interface FilingStepsProps {
    dispute: Dispute;
}

/** Numbered steps for a draft. After filing, the text and the link remain for following up. */
export default function FilingSteps({ dispute }: FilingStepsProps) {
    const { t } = useTranslation(["disputes", "credit"]);
    const bureau = t(`credit:bureaus.${dispute.bureau}`);

    if (dispute.status !== "draft")
        return (
            <Section title={t("steps.filedTitle")}>
                <DisputeTextCard finding={dispute} />
                <DisputePageButton bureau={dispute.bureau} />
            </Section>
        );
    return (
        <>
            <Section title={t("steps.copyTitle")}>
                <DisputeTextCard finding={dispute} />
            </Section>
            <Section title={t("steps.fileTitle", { bureau })}>
                <Card className="gap-3">
                    <AppText>{t("steps.fileMessage", { bureau })}</AppText>
                    <DisputePageButton bureau={dispute.bureau} />
                </Card>
            </Section>
            <Section title={t("steps.clockTitle")}>
                <Card>
                    <AppText>{t("clock.rule")}</AppText>
                </Card>
            </Section>
        </>
    );
}
