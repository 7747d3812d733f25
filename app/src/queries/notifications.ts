import type { ReminderTopic } from "@seedhi/core/rules/reminders";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useRuntime } from "./runtime";
import { useIsSignedIn } from "./session";

const PERMISSION_KEY = "notification-permission";
const CHOICES_KEY = "notification-choices";

interface NotificationChoices {
    disabledTopics: ReminderTopic[];
    isPromptDismissed: boolean;
}

const DEFAULT_CHOICES: NotificationChoices = { disabledTopics: [], isPromptDismissed: false };

/** Read again whenever the app returns to the foreground, as it does from the phone's settings. */
export function useNotificationPermission() {
    const { notifications } = useRuntime().services;
    return useQuery({
        queryKey: [PERMISSION_KEY],
        queryFn: () => notifications.getPermission(),
        refetchOnWindowFocus: "always",
    }).data;
}

export function useRequestNotificationPermission() {
    const { t } = useTranslation("alerts");
    const { services, queryClient } = useRuntime();
    return useMutation({
        mutationFn: () => services.notifications.requestPermission(t("channelName")),
        onSuccess: (permission) => queryClient.setQueryData([PERMISSION_KEY], permission),
    });
}

/** The choices belong to this phone and this session. `choices` is undefined while they load. */
export function useNotificationChoices() {
    const { sessionStore, queryClient } = useRuntime();
    const { data: choices } = useQuery({
        queryKey: [CHOICES_KEY],
        queryFn: async () => {
            const stored = await sessionStore.openUserStorage().getItem(CHOICES_KEY);
            return stored === null ? DEFAULT_CHOICES : (JSON.parse(stored) as NotificationChoices);
        },
        enabled: useIsSignedIn(),
    });

    function updateChoices(changes: Partial<NotificationChoices>): void {
        const nextChoices = { ...DEFAULT_CHOICES, ...choices, ...changes };
        queryClient.setQueryData([CHOICES_KEY], nextChoices);
        void sessionStore.openUserStorage().setItem(CHOICES_KEY, JSON.stringify(nextChoices));
    }
    return { choices, updateChoices };
}
