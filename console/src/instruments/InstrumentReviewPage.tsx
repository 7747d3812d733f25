import { listInstrumentReviewsEndpoint, MAX_UNREVIEWED_YTM_PCT } from "@seedhi/core/api/invest";
import { useApiQuery } from "../api";
import QueryView from "../components/QueryView";
import InstrumentReviewRow from "./InstrumentReviewRow";

export default function InstrumentReviewPage() {
    const reviewsQuery = useApiQuery(listInstrumentReviewsEndpoint);
    return (
        <main className="page">
            <h1>Instruments</h1>
            <p className="muted">
                A yield above {MAX_UNREVIEWED_YTM_PCT}% is hidden from users until you check it
                against the issuer’s documents and approve it. Changed terms need a new approval.
            </p>
            <QueryView query={reviewsQuery}>
                {({ reviews }) =>
                    reviews.length === 0 ? (
                        <p className="card empty">No instrument needs approval.</p>
                    ) : (
                        <div className="card">
                            <table>
                                <thead>
                                    <tr>
                                        <th>Issuer</th>
                                        <th>Rating</th>
                                        <th>YTM</th>
                                        <th>Tenure</th>
                                        <th>Order size</th>
                                        <th>Status</th>
                                        <th>Approval</th>
                                    </tr>
                                </thead>
                                <tbody>
                                    {reviews.map((review) => (
                                        <InstrumentReviewRow
                                            key={review.instrument.id}
                                            review={review}
                                        />
                                    ))}
                                </tbody>
                            </table>
                        </div>
                    )
                }
            </QueryView>
        </main>
    );
}
