import type { FactorEvidence } from "@seedhi/core/api/score";
import { addCalendarDays } from "@seedhi/core/rules/calendar";
import { useTranslation } from "react-i18next";
import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import Section from "../../../components/Section";
import { useAccountLabels } from "../../shared/useAccountLabels";

export default function EnquiryEvidence({ enquiries, factors }: FactorEvidence) {
    const { t } = useTranslation("score");
    const { getLenderLabel } = useAccountLabels();
    const groups = [
        { name: "recent", members: enquiries.filter(({ isCounted }) => isCounted) },
        { name: "older", members: enquiries.filter(({ isCounted }) => !isCounted) },
    ] as const;

    return (
        <>
            {factors.enquiries6m === 0 && (
                <Notice tone="positive" message={t("evidence.noEnquiries")} />
            )}
            {factors.enquiries6m > 0 && enquiries.length === 0 && (
                <Notice message={t("evidence.unlistedEnquiries")} />
            )}
            {groups
                .filter(({ members }) => members.length > 0)
                .map(({ name, members }) => (
                    <Section key={name} title={t(`evidence.enquiries.${name}.title`)}>
                        <Card className="py-2">
                            {members.map((enquiry) => (
                                <ListRow
                                    key={enquiry.key}
                                    isBare
                                    title={getLenderLabel(enquiry)}
                                    subtitle={t(`evidence.enquiries.${name}.detail`, {
                                        date: enquiry.enquiredOn,
                                        leavesOn: addCalendarDays(enquiry.countsUntil, 1),
                                    })}
                                />
                            ))}
                        </Card>
                    </Section>
                ))}
        </>
    );
}
