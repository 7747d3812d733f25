import { getSupportCaseEndpoint } from "@seedhi/core/api/assistance";
import { useApiQuery } from "../api";
import Badge from "../components/Badge";
import QueryView from "../components/QueryView";
import { formatDateTime } from "../format";
import ApplicationCard from "./ApplicationCard";
import ReplyForm, { type ReplyFormProps } from "./ReplyForm";

const LANGUAGE_NAMES = { en: "English", hi: "Hindi" };

type CaseViewProps = Omit<ReplyFormProps, "seenMessageCount">;

export default function CaseView(props: CaseViewProps) {
    const caseQuery = useApiQuery(getSupportCaseEndpoint, { params: { id: props.applicationId } });
    return (
        <div className="stack">
            <QueryView query={caseQuery}>
                {({ user, messages, applications }) => (
                    <div className="case">
                        <section className="card stack" aria-label="Thread">
                            <header className="split">
                                <h2>{user.name ?? "Deleted account"}</h2>
                                <Badge tone="muted">Reads {LANGUAGE_NAMES[user.language]}</Badge>
                            </header>
                            {messages.length === 0 && <p className="empty">No messages yet.</p>}
                            {messages.map(({ id, sender, expertName, body, sentAt }) => (
                                <article key={id} className={`message from-${sender}`}>
                                    <p>{body}</p>
                                    <small>
                                        {expertName ?? user.name} · {formatDateTime(sentAt)}
                                    </small>
                                </article>
                            ))}
                            {user.isLocked ? (
                                <p className="notice tone-warning">
                                    This user has asked for deletion and cannot read replies.
                                </p>
                            ) : (
                                <ReplyForm {...props} seenMessageCount={messages.length} />
                            )}
                        </section>
                        <section className="stack" aria-label="Applications">
                            {applications.map((application) => (
                                <ApplicationCard
                                    key={application.id}
                                    application={application}
                                    isSelected={application.id === props.applicationId}
                                />
                            ))}
                        </section>
                    </div>
                )}
            </QueryView>
        </div>
    );
}
