import Headset from "lucide-react-native/icons/headset";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import DetailPage from "../../components/DetailPage";
import EmptyState from "../../components/EmptyState";
import QueryView from "../../components/QueryView";
import type { ScreenProps } from "../../navigation/types";
import { useApplications } from "../../queries/applications";
import { useMessages } from "../../queries/assistance";
import { PAGE_CONTENT_STYLE } from "../../theme/layout";
import ProductHeading from "../applications/ProductHeading";
import MessageBubble from "./MessageBubble";
import MessageComposer from "./MessageComposer";

export default function AssistanceScreen({ route }: ScreenProps<"Assistance">) {
    const { applicationId } = route.params;
    const { t } = useTranslation("assistance");
    const scrollViewRef = useRef<ScrollView>(null);
    const application = useApplications().data?.applications.find(({ id }) => id === applicationId);
    const messagesQuery = useMessages(applicationId);
    const isAwaitingReply = messagesQuery.data?.messages.at(-1)?.sender === "user";
    const scrollToLatest = () => scrollViewRef.current?.scrollToEnd({ animated: false });

    return (
        <DetailPage
            title={t("title")}
            isScrollable={false}
            dock={<MessageComposer key={applicationId} applicationId={applicationId} />}
        >
            <ScrollView
                ref={scrollViewRef}
                tabIndex={0}
                contentContainerStyle={[PAGE_CONTENT_STYLE, { gap: 16 }]}
                onContentSizeChange={scrollToLatest}
                onLayout={scrollToLatest}
            >
                {application && (
                    <Card>
                        <ProductHeading product={application} />
                    </Card>
                )}
                <QueryView query={messagesQuery}>
                    {({ messages }) =>
                        messages.length === 0 ? (
                            <EmptyState
                                icon={Headset}
                                title={t("empty.title")}
                                message={t("empty.message")}
                            />
                        ) : (
                            messages.map((message) => (
                                <MessageBubble key={message.id} message={message} />
                            ))
                        )
                    }
                </QueryView>
                {isAwaitingReply && (
                    <AppText variant="meta" tone="muted" className="text-center">
                        {t("waiting")}
                    </AppText>
                )}
            </ScrollView>
        </DetailPage>
    );
}
