import { approveInstrumentEndpoint, type InstrumentReview } from "@seedhi/core/api/invest";
import { formatRupees } from "@seedhi/core/rules/money";
import { useApiMutation } from "../api";
import Badge from "../components/Badge";
import ErrorNotice from "../components/ErrorNotice";
import { formatDateTime } from "../format";

interface InstrumentReviewRowProps {
    review: InstrumentReview;
}

export default function InstrumentReviewRow({
    review: { instrument, approval },
}: InstrumentReviewRowProps) {
    const approveInstrument = useApiMutation(approveInstrumentEndpoint);
    const { id, revision, issuer } = instrument;

    return (
        <tr>
            <th scope="row">
                {issuer}
                <div className="muted">
                    {instrument.kind} · {id} · revision {revision}
                </div>
            </th>
            <td>{instrument.rating ?? "Not rated"}</td>
            <td>{instrument.ytmPct}%</td>
            <td>
                {instrument.tenureMonths} months
                <div className="muted">pays {instrument.payoutFrequency.replace("_", " ")}</div>
            </td>
            <td>
                {formatRupees(instrument.minInvest)} to {formatRupees(instrument.maxInvest)}
                <div className="muted">in multiples of {formatRupees(instrument.unitAmount)}</div>
            </td>
            <td>
                {approval ? (
                    <Badge tone="positive">On offer</Badge>
                ) : (
                    <Badge tone="warning">Hidden</Badge>
                )}
            </td>
            <td>
                {approval ? (
                    <>
                        {approval.staffName}
                        <div className="muted">{formatDateTime(approval.approvedAt)}</div>
                    </>
                ) : (
                    <button
                        aria-label={`Approve ${issuer}`}
                        disabled={approveInstrument.isPending}
                        onClick={() =>
                            approveInstrument.mutate({ params: { id }, body: { revision } })
                        }
                    >
                        Approve
                    </button>
                )}
                <ErrorNotice error={approveInstrument.error} />
            </td>
        </tr>
    );
}
