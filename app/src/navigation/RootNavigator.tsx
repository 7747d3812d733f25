import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useUniwind } from "uniwind";
import { useAppliedPreferences } from "../queries/preferences";
import { useRuntime } from "../queries/runtime";
import { useSessionState } from "../queries/session";
import DeletionRequestedScreen from "../screens/profile/DeletionRequestedScreen";
import { useThemeColor } from "../theme/colors";
import AuthNavigator from "./AuthNavigator";
import { navigationRef } from "./navigationRef";
import TabNavigator from "./TabNavigator";
import type { RootRoutes } from "./types";

const Stack = createNativeStackNavigator<RootRoutes>();

function useNavigationTheme(): Theme {
    return {
        ...DefaultTheme,
        dark: useUniwind().theme === "dark",
        colors: {
            primary: useThemeColor("brand"),
            background: useThemeColor("page"),
            card: useThemeColor("card"),
            text: useThemeColor("ink"),
            border: useThemeColor("line"),
            notification: useThemeColor("negative"),
        },
    };
}

export default function RootNavigator() {
    useAppliedPreferences();
    const theme = useNavigationTheme();
    const { session, endReason, endedSessionCount, deletionSummary } = useSessionState();
    const { setDeletionSummary } = useRuntime().sessionStore;

    // A guest opens `Auth` above the tabs. Its removal then returns them to the same screen.
    return (
        <NavigationContainer
            key={endedSessionCount}
            ref={navigationRef}
            theme={theme}
            documentTitle={{ enabled: false }}
        >
            <StatusBar style={theme.dark ? "light" : "dark"} />
            {endReason === "locked" && deletionSummary ? (
                <DeletionRequestedScreen
                    summary={deletionSummary}
                    onDone={() => setDeletionSummary(null)}
                />
            ) : (
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                    {session?.step !== "complete" && (
                        <Stack.Screen name="Auth" component={AuthNavigator} />
                    )}
                    <Stack.Screen name="Tabs" component={TabNavigator} />
                </Stack.Navigator>
            )}
        </NavigationContainer>
    );
}
