import { describeError } from "../format";

interface ErrorNoticeProps {
    error: Error | null;
}

export default function ErrorNotice({ error }: ErrorNoticeProps) {
    if (!error) return null;
    return (
        <p className="notice tone-negative" role="alert">
            {describeError(error)}
        </p>
    );
}
