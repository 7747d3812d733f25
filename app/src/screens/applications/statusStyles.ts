import type { ApplicationStatus } from "@seedhi/core/api/applications";
import type { Tone } from "../../theme/colors";

export const STATUS_TONES: Record<ApplicationStatus, Tone> = {
    draft: "muted",
    submitted: "brand",
    under_review: "warning",
    approved: "positive",
    disbursed: "positive",
    rejected: "negative",
    withdrawn: "muted",
};
