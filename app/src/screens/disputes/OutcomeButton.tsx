import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import { useSetDisputeOutcome } from "../../queries/disputes";

interface OutcomeButtonProps {
    disputeId: string;
    /** Null reopens the dispute. */
    outcome: "answered" | "dismissed" | null;
    label: string;
}

export default function OutcomeButton({ disputeId, outcome, label }: OutcomeButtonProps) {
    const update = useSetDisputeOutcome();
    return (
        <>
            <ErrorNotice error={update.error} />
            <Button
                label={label}
                variant={outcome === "dismissed" ? "text" : "primary"}
                requiresNetwork
                isLoading={update.isPending}
                onPress={() => update.mutate({ params: { id: disputeId }, body: { outcome } })}
            />
        </>
    );
}
