import type { Alert } from "@seedhi/core/api/alerts";
import { useMarkAlertRead } from "../../queries/alerts";
import { useRuntime } from "../../queries/runtime";
import { useAppNavigation } from "../../utils/useAppNavigation";

/** Returns a function that marks an alert as read and opens its subject. */
export function useOpenAlert(): (alert: Alert) => void {
    const navigation = useAppNavigation();
    const { queryClient } = useRuntime();
    const markRead = useMarkAlertRead();

    function openSubject({ content: { kind, values }, subjectId }: Alert): void {
        switch (kind) {
            case "new_score":
                return subjectId && values.change !== null
                    ? navigation.navigate("Changes", { snapshotId: subjectId })
                    : navigation.navigate("ScoreTab", { screen: "Score", pop: true });
            case "late_payment":
                if (subjectId)
                    navigation.navigate("Factor", {
                        snapshotId: subjectId,
                        factor: "payment_history",
                    });
                return;
            case "new_account":
                return navigation.navigate("ReportEntries", {
                    section: "accounts",
                    bureau: values.bureau,
                });
            case "new_enquiry":
                return navigation.navigate("ReportEntries", {
                    section: "enquiries",
                    bureau: values.bureau,
                });
            case "consent_expiring":
                return navigation.navigate("ScoreTab", { screen: "Score", pop: true });
            case "dispute_overdue":
                if (subjectId) navigation.navigate("Dispute", { disputeId: subjectId });
                return;
            case "subscription_ending":
            case "subscription_past_due":
                return navigation.navigate("HealthReport");
            case "application_update":
                if (subjectId)
                    navigation.navigate("ApplicationDetail", { applicationId: subjectId });
                return;
            case "expert_reply":
                if (subjectId) navigation.navigate("Assistance", { applicationId: subjectId });
                return;
            case "firm_offer":
                return navigation.navigate("Offers");
            case "refund":
                return navigation.navigate("MoneyTab", { screen: "Money", pop: true });
        }
    }

    return (alert) => {
        if (!alert.isRead) {
            markRead.mutate({ params: { id: alert.id } });
            // The cached copy of the subject can be older than the alert.
            void queryClient.invalidateQueries();
        }
        openSubject(alert);
    };
}
