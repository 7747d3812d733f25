import type { Application } from "@seedhi/core/api/applications";
import { useApplications } from "../../queries/applications";

/** The newest application for each product, by product id. Drafts and withdrawals are omitted. */
export function useSubmittedApplications(): Map<string, Application> {
    const newestFirst = useApplications().data?.applications ?? [];
    return new Map(
        newestFirst
            .filter(({ status }) => status !== "draft" && status !== "withdrawn")
            .reverse()
            .map((application) => [application.productId, application]),
    );
}
