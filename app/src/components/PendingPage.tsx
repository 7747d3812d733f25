import type { ComponentProps } from "react";
import DetailPage from "./DetailPage";
import QueryView from "./QueryView";

interface PendingPageProps {
    title: string;
    query: ComponentProps<typeof QueryView>["query"];
}

/** The loading, error or offline state of a screen whose page needs the data to render. */
export default function PendingPage({ title, query }: PendingPageProps) {
    return (
        <DetailPage title={title}>
            <QueryView query={query}>{() => null}</QueryView>
        </DetailPage>
    );
}
