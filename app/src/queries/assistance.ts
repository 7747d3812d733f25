import { useIsFocused } from "@react-navigation/native";
import { listMessagesEndpoint, sendMessageEndpoint } from "@seedhi/core/api/assistance";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { getQueryKey, useApiMutation, useApiQuery } from "./api";
import { useRuntime } from "./runtime";

const POLL_INTERVAL_MS = 3000;

export function useMessages(applicationId: string) {
    const isFocused = useIsFocused();
    return useApiQuery(listMessagesEndpoint, {
        params: { id: applicationId },
        staleTime: 0,
        refetchInterval: isFocused && POLL_INTERVAL_MS,
    });
}

/** Unsent text is mirrored in the encrypted offline cache, so it survives leaving the app. */
export function useMessageComposer(applicationId: string) {
    const { queryClient } = useRuntime();
    const params = { id: applicationId };
    const textKey = ["unsent-message", applicationId];
    const { data: savedText = "" } = useQuery<string>({
        queryKey: textKey,
        queryFn: skipToken,
        gcTime: Infinity,
        meta: { isCachedOffline: true },
    });
    // A controlled input needs synchronous state, and the cache notifies asynchronously.
    const [text, setText] = useState(savedText);
    const sentText = useRef("");

    function saveText(nextText: string): void {
        setText(nextText);
        queryClient.setQueryData(textKey, nextText);
    }

    const { mutate, isPending, error } = useApiMutation(sendMessageEndpoint, {
        invalidates: [listMessagesEndpoint],
        onSuccess(thread) {
            queryClient.setQueryData(getQueryKey(listMessagesEndpoint, { params }), thread);
            // Whatever was typed while the request was in flight stays in the field.
            const currentText = queryClient.getQueryData<string>(textKey) ?? "";
            saveText(currentText.replace(sentText.current, "").trimStart());
        },
    });

    function sendText(): void {
        sentText.current = text.trim();
        mutate({ params, body: { body: sentText.current } });
    }
    return { text, saveText, sendText, isSending: isPending, error };
}
