import { formatRupees } from "@seedhi/core/rules/money";
import { FIXED_RATE_LOAN_ID } from "../../seed/loans";
import { testLogins } from "../../testLogins";
import { CONTROL_PATH, offerCommandSchema, statusCommandSchema } from "./control";
import type { LenderRecord } from "./records";

const SHOWN_RECORD_COUNT = 50;

function renderRecord({ applicationId, submission, isWithdrawn, reportedStatuses }: LenderRecord) {
    if (!submission) return null;
    const path = `${CONTROL_PATH}/applications/${applicationId}`;
    return (
        <tr key={applicationId} id={applicationId}>
            <td>
                <strong>{submission.applicant.name}</strong> {submission.applicant.phone}
                <div>
                    {submission.productId} {submission.loan && formatRupees(submission.loan.amount)}
                </div>
                <nav>
                    {submission.documents.map(({ type }) => (
                        <a key={type} href={`${path}/documents/${type}`}>
                            {type}
                        </a>
                    ))}
                </nav>
                <em>
                    {["received", ...reportedStatuses].join(" → ")}
                    {isWithdrawn && " (withdrawn by the user)"}
                </em>
            </td>
            <td>
                <form method="post" action={`${path}/events`}>
                    {statusCommandSchema.shape.status.options.map((status) => (
                        <button
                            key={status}
                            name="status"
                            value={status}
                            disabled={status === "disbursed" && !submission.loan}
                        >
                            {status}
                        </button>
                    ))}
                </form>
            </td>
        </tr>
    );
}

interface ControlPageProps {
    /** Newest first. */
    records: LenderRecord[];
}

export default function ControlPage({ records }: ControlPageProps) {
    const sampleOffer = offerCommandSchema.parse({
        ...testLogins.typical,
        lenderId: "nilgiri-bank",
        productId: FIXED_RATE_LOAN_ID,
    });
    return (
        <>
            <h2>Applications received, newest first</h2>
            <p>Each button sends a signed webhook. Reload the page to see new applications.</p>
            <table>
                <tbody>{records.slice(0, SHOWN_RECORD_COUNT).map(renderRecord)}</tbody>
            </table>
            <h2>Firm offer</h2>
            <form method="post" action={`${CONTROL_PATH}/offers`}>
                {Object.entries(sampleOffer).map(([name, value]) => (
                    <div key={name}>
                        <label>
                            <input name={name} defaultValue={value} required /> {name}
                        </label>
                    </div>
                ))}
                <button>Send firm offer</button>
            </form>
        </>
    );
}
