import type { Message } from "@seedhi/core/api/assistance";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import { useDateFormat } from "../../utils/useDateFormat";

interface MessageBubbleProps {
    message: Message;
}

export default function MessageBubble({
    message: { sender, expertName, body, sentAt },
}: MessageBubbleProps) {
    const { t } = useTranslation("assistance");
    const { formatDateTime } = useDateFormat();
    const isOwn = sender === "user";

    return (
        <View accessible className={`gap-1 ${isOwn ? "items-end" : "items-start"}`}>
            <View
                className={`max-w-[85%] gap-1 rounded-2xl px-4 py-3 ${isOwn ? "rounded-br-sm bg-brand-fill" : "rounded-bl-sm border border-line bg-card"}`}
            >
                {!isOwn && (
                    <AppText variant="label" tone="brand">
                        {t("expert", { name: expertName })}
                    </AppText>
                )}
                <AppText tone={isOwn ? "inverse" : "ink"} selectable>
                    {body}
                </AppText>
            </View>
            <AppText variant="meta" tone="muted">
                {formatDateTime(sentAt)}
            </AppText>
        </View>
    );
}
