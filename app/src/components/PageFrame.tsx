import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_CONTENT_STYLE } from "../theme/layout";
import { useFocusedInputScroll } from "../utils/useFocusedInputScroll";
import OfflineBanner from "./OfflineBanner";

export interface PageContentProps {
    children: ReactNode;
    /** Pinned below the content and above the keyboard: the main button and its error. */
    dock?: ReactNode;
    /** False when the child is a FlashList, which scrolls and pads itself. */
    isScrollable?: boolean;
    /** Enables pull to refresh. */
    onRefresh?: () => Promise<unknown>;
}

interface PageFrameProps extends PageContentProps {
    /** Stays fixed above the content. */
    header?: ReactNode;
    /** Continues a `TabHeader`'s tint behind the status bar. */
    isTinted?: boolean;
}

/** Handles safe areas, the keyboard and the offline banner for every screen. */
export default function PageFrame({
    header,
    children,
    dock,
    isScrollable = true,
    isTinted = false,
    onRefresh,
}: PageFrameProps) {
    const insets = useSafeAreaInsets();
    const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
    const { scrollRef, contentRef, handleLayout, handleScroll } = useFocusedInputScroll();
    const [isRefreshing, setIsRefreshing] = useState(false);

    function refreshContent(): void {
        setIsRefreshing(true);
        void onRefresh?.().finally(() => setIsRefreshing(false));
    }

    // Android is edge to edge, so it does not resize for the keyboard and needs padding like iOS.
    return (
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
            <View className={isTinted ? "bg-header" : ""} style={{ height: insets.top }} />
            <OfflineBanner />
            {header}
            {isScrollable ? (
                <ScrollView
                    tabIndex={0}
                    keyboardShouldPersistTaps="handled"
                    ref={scrollRef}
                    onLayout={handleLayout}
                    onScroll={handleScroll}
                    scrollEventThrottle={50}
                    refreshControl={
                        onRefresh && (
                            <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />
                        )
                    }
                >
                    <View
                        ref={contentRef}
                        collapsable={false}
                        className="gap-4"
                        style={PAGE_CONTENT_STYLE}
                    >
                        {children}
                    </View>
                </ScrollView>
            ) : (
                <View className="flex-1">{children}</View>
            )}
            {dock ? (
                <View className="gap-2 rounded-t-3xl border border-b-0 border-line bg-card px-5 py-4">
                    {dock}
                </View>
            ) : null}
            <View className={dock ? "bg-card" : ""} style={{ height: bottomInset }} />
        </KeyboardAvoidingView>
    );
}
