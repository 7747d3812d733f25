// Hermes has no Intl.PluralRules, and i18next then applies English rules to every language.
import "intl-pluralrules";
import "./global.css";
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import RootNavigator from "./src/navigation/RootNavigator";
import { RuntimeContext, useStartedRuntime } from "./src/queries/runtime";
import type { DeviceServices } from "./src/services/device";
import { FONT_ASSETS } from "./src/theme/fonts";

void preventAutoHideAsync();

interface AppProps {
    services: DeviceServices;
}

export default function App({ services }: AppProps) {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const runtime = useStartedRuntime(services);
    const isReady = runtime !== null && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        if (isReady) void hideAsync();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <RuntimeContext value={runtime}>
            <QueryClientProvider client={runtime.queryClient}>
                <I18nextProvider i18n={runtime.translator}>
                    <GestureHandlerRootView>
                        <SafeAreaProvider>
                            <BottomSheetModalProvider>
                                <RootNavigator />
                            </BottomSheetModalProvider>
                        </SafeAreaProvider>
                    </GestureHandlerRootView>
                </I18nextProvider>
            </QueryClientProvider>
        </RuntimeContext>
    );
}
