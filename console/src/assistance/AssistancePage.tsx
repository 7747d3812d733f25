import { getSupportQueueEndpoint } from "@seedhi/core/api/assistance";
import { useState } from "react";
import { useApiQuery } from "../api";
import QueryView from "../components/QueryView";
import { useHashPath } from "../useHashPath";
import CaseView from "./CaseView";
import QueueList from "./QueueList";

export default function AssistancePage() {
    const [, selectedId] = useHashPath();
    // Held here so that an unsent reply survives a look at another case.
    const [replyTexts, setReplyTexts] = useState<Record<string, string>>({});

    return (
        <main className="page">
            <h1>Assistance</h1>
            <div className="assistance">
                <div className="stack">
                    <QueryView query={useApiQuery(getSupportQueueEndpoint)}>
                        {({ waiting, flagged }) => (
                            <>
                                <QueueList
                                    title="Waiting"
                                    emptyText="Every question has a reply."
                                    entries={waiting}
                                    selectedId={selectedId}
                                />
                                <QueueList
                                    title="Flagged"
                                    emptyText="No lender needs a follow-up."
                                    entries={flagged}
                                    selectedId={selectedId}
                                />
                            </>
                        )}
                    </QueryView>
                </div>
                {selectedId ? (
                    <CaseView
                        key={selectedId}
                        applicationId={selectedId}
                        replyText={replyTexts[selectedId] ?? ""}
                        onReplyTextChange={(text) =>
                            setReplyTexts((texts) => ({ ...texts, [selectedId]: text }))
                        }
                    />
                ) : (
                    <p className="card empty">
                        Choose a case, oldest first. Each look at a user is logged.
                    </p>
                )}
            </div>
        </main>
    );
}
