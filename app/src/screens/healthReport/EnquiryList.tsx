import type { HealthReport } from "@seedhi/core/api/healthReport";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import { useDateFormat } from "../../utils/useDateFormat";
import { useAccountLabels } from "../shared/useAccountLabels";

export default function EnquiryList({ enquiries, totals: { enquiries6m } }: HealthReport) {
    const { t } = useTranslation(["healthReport", "credit", "disputes"]);
    const { formatDate } = useDateFormat();
    const { getLenderLabel } = useAccountLabels();

    if (enquiries.length === 0 && enquiries6m > 0)
        return <Notice message={t("unlistedEnquiries", { count: enquiries6m })} />;
    if (enquiries.length === 0)
        return <Notice tone="positive" message={t("disputes:entries.enquiries.empty")} />;
    return (
        <Card className="py-2">
            {enquiries.map((enquiry) => (
                <ListRow
                    key={enquiry.key}
                    isBare
                    title={getLenderLabel(enquiry)}
                    subtitle={`${t(`credit:accountTypes.${enquiry.purpose}`)}\n${formatDate(enquiry.enquiredOn)}`}
                    value={enquiry.amount === null ? undefined : formatRupees(enquiry.amount)}
                />
            ))}
        </Card>
    );
}
