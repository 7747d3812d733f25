import { View } from "react-native";
import { useErrorMessage } from "../utils/useErrorMessage";
import Notice from "./Notice";

interface ErrorNoticeProps {
    /** Typically a mutation's `error`. Null renders nothing. */
    error: Error | null;
}

export default function ErrorNotice({ error }: ErrorNoticeProps) {
    const message = useErrorMessage(error);
    if (!error) return null;
    return (
        <View accessible role="alert" aria-live="assertive">
            <Notice tone="negative" message={message} />
        </View>
    );
}
