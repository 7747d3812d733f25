import { sendReplyEndpoint } from "@seedhi/core/api/assistance";
import { translateCode } from "@seedhi/core/locales/translator";
import type { SyntheticEvent } from "react";
import { useApiMutation } from "../api";
import ErrorNotice from "../components/ErrorNotice";
import { translator } from "../format";

export interface ReplyFormProps {
    applicationId: string;
    seenMessageCount: number;
    replyText: string;
    onReplyTextChange: (text: string) => void;
}

export default function ReplyForm({
    applicationId,
    seenMessageCount,
    replyText,
    onReplyTextChange,
}: ReplyFormProps) {
    const reply = useApiMutation(sendReplyEndpoint);
    const { data: body, error } = sendReplyEndpoint.body.safeParse({
        body: replyText,
        seenMessageCount,
    });
    const errorCause = replyText.trim() === "" ? undefined : error?.issues[0]?.message;

    function submitForm(event: SyntheticEvent): void {
        event.preventDefault();
        if (!body) return;
        reply.mutate(
            { params: { id: applicationId }, body },
            { onSuccess: () => onReplyTextChange("") },
        );
    }

    return (
        <form className="stack" onSubmit={submitForm}>
            <div className="field">
                <label htmlFor="reply">Your reply</label>
                <textarea
                    id="reply"
                    rows={4}
                    value={replyText}
                    readOnly={reply.isPending}
                    aria-invalid={errorCause !== undefined}
                    onChange={(event) => onReplyTextChange(event.target.value)}
                />
                {errorCause !== undefined && (
                    <p role="alert">{translateCode(translator, "validation", errorCause)}</p>
                )}
            </div>
            <ErrorNotice error={reply.error} />
            <button disabled={!body || reply.isPending}>Send reply</button>
        </form>
    );
}
