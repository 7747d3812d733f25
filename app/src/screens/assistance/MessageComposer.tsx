import { sendMessageEndpoint } from "@seedhi/core/api/assistance";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import BaseInput from "../../components/BaseInput";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import FieldFrame from "../../components/FieldFrame";
import { useMessageComposer } from "../../queries/assistance";

interface MessageComposerProps {
    applicationId: string;
}

export default function MessageComposer({ applicationId }: MessageComposerProps) {
    const { t } = useTranslation("assistance");
    const [isFocused, setIsFocused] = useState(false);
    const { text, saveText, sendText, isSending, error } = useMessageComposer(applicationId);
    const errorCause = sendMessageEndpoint.body.safeParse({ body: text }).error?.issues[0]?.message;

    return (
        <>
            <ErrorNotice error={error} />
            <FieldFrame errorCause={errorCause === "required" ? undefined : errorCause}>
                <View className="flex-row items-center gap-2">
                    <View
                        className={`max-h-32 min-h-14 flex-1 flex-row rounded-2xl border px-4 ${isFocused ? "border-brand" : "border-field"}`}
                    >
                        <BaseInput
                            multiline
                            aria-label={t("messageLabel")}
                            placeholder={t("messageLabel")}
                            value={text}
                            onChangeText={saveText}
                            onFocus={() => setIsFocused(true)}
                            onBlur={() => setIsFocused(false)}
                        />
                    </View>
                    <Button
                        label={t("send")}
                        requiresNetwork
                        isDisabled={errorCause !== undefined}
                        isLoading={isSending}
                        onPress={sendText}
                    />
                </View>
            </FieldFrame>
        </>
    );
}
