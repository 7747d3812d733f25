import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import ErrorNotice from "./ErrorNotice";

interface QueryViewProps<Data> {
    query: UseQueryResult<Data>;
    children: (data: Data) => ReactNode;
}

/** After a failed refetch, the error appears above the last data. */
export default function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
    if (query.isPending) {
        return (
            <p className="empty" role="status">
                Loading…
            </p>
        );
    }
    return (
        <>
            <ErrorNotice error={query.error} />
            {query.data === undefined ? (
                <button className="secondary" onClick={() => void query.refetch()}>
                    Try again
                </button>
            ) : (
                children(query.data)
            )}
        </>
    );
}
