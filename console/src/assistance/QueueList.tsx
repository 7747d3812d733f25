import type { QueueEntry } from "@seedhi/core/api/assistance";
import Badge from "../components/Badge";
import { formatDateTime } from "../format";

interface QueueListProps {
    title: string;
    emptyText: string;
    entries: QueueEntry[];
    selectedId: string | undefined;
}

export default function QueueList({ title, emptyText, entries, selectedId }: QueueListProps) {
    return (
        <section className="card queue" aria-label={title}>
            <header className="split">
                <h2>{title}</h2>
                <Badge tone={entries.length > 0 ? "warning" : "muted"}>{entries.length}</Badge>
            </header>
            {entries.length === 0 && <p className="muted">{emptyText}</p>}
            {entries.map(({ id, productName, lenderName, queuedAt }) => (
                <a key={id} href={`#/assistance/${id}`} aria-current={id === selectedId}>
                    <strong>{productName}</strong>
                    <small>{lenderName}</small>
                    <small>Since {formatDateTime(queuedAt)}</small>
                </a>
            ))}
        </section>
    );
}
