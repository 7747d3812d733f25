import type { Application } from "@seedhi/core/api/applications";
import { isApplicationOpen } from "@seedhi/core/rules/applicationStatus";

export function groupApplications(applications: Application[]) {
    const submitted = applications.filter(({ status }) => status !== "draft");
    return {
        open: submitted.filter(isApplicationOpen),
        drafts: applications.filter(({ status }) => status === "draft"),
        ended: submitted.filter((application) => !isApplicationOpen(application)),
    };
}
