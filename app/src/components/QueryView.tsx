import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useErrorMessage } from "../utils/useErrorMessage";
import { useIsOnline } from "../utils/useIsOnline";
import Button from "./Button";
import EmptyState from "./EmptyState";
import Spinner from "./Spinner";

interface QueryViewProps<Data> {
    query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
    children: (data: Data) => ReactNode;
}

/** Renders a query's data, stale data included, or else its loading, error or offline state. */
export default function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const errorMessage = useErrorMessage(query.error);

    if (query.data !== undefined) return children(query.data);
    if (!query.error)
        return (
            <View className="items-center py-16">
                <Spinner />
            </View>
        );
    return (
        <EmptyState
            icon={isOnline ? CircleAlert : WifiOff}
            tone="warning"
            title={t(isOnline ? "state.errorTitle" : "state.offlineTitle")}
            message={errorMessage}
        >
            <Button label={t("actions.retry")} variant="secondary" onPress={query.refetch} />
        </EmptyState>
    );
}
