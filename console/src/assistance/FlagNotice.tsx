import type { ApplicationFlag } from "@seedhi/core/api/applications";
import { resolveFlagEndpoint } from "@seedhi/core/api/assistance";
import { useApiMutation } from "../api";
import ErrorNotice from "../components/ErrorNotice";

const FLAG_DESCRIPTIONS: Record<ApplicationFlag, string> = {
    approved_after_withdrawal:
        "Approved after the user withdrew. Ask the lender to cancel, unless the user now wants it.",
    disbursed_after_withdrawal:
        "Disbursed after the user withdrew. Contact the lender and the user today.",
    conflicting_decisions:
        "The lender has sent two different decisions. The first is shown. Ask the lender which stands.",
    delivery_overdue:
        "The lender has not accepted this for over a day. Delivery is still being retried.",
};

interface FlagNoticeProps {
    applicationId: string;
    flag: ApplicationFlag;
}

export default function FlagNotice({ applicationId, flag }: FlagNoticeProps) {
    const resolution = useApiMutation(resolveFlagEndpoint);
    return (
        <>
            <p className="notice tone-warning">{FLAG_DESCRIPTIONS[flag]}</p>
            <ErrorNotice error={resolution.error} />
            <button
                className="secondary"
                disabled={resolution.isPending}
                onClick={() => resolution.mutate({ params: { id: applicationId, flag } })}
            >
                Mark as handled
            </button>
        </>
    );
}
