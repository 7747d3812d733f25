import type { ApplicationStatus } from "@seedhi/core/api/applications";
import { useTranslation } from "react-i18next";
import Badge from "../../components/Badge";
import type { Tone } from "../../theme/colors";

const STATUS_TONES: Record<ApplicationStatus, Tone> = {
    draft: "muted",
    submitted: "brand",
    under_review: "warning",
    approved: "positive",
    disbursed: "positive",
    rejected: "negative",
    withdrawn: "muted",
};

interface ApplicationStatusBadgeProps {
    status: ApplicationStatus;
}

export default function ApplicationStatusBadge({ status }: ApplicationStatusBadgeProps) {
    const { t } = useTranslation("applications");
    return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
