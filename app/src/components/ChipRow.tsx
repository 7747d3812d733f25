import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

interface ChipRowProps {
    children: ReactNode;
    /** Scrolls across the page gutter instead of wrapping. */
    isScrollable?: boolean;
}

export default function ChipRow({ children, isScrollable = false }: ChipRowProps) {
    if (!isScrollable) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            className="-mx-5 shrink-0 grow-0"
            contentContainerClassName="gap-2 px-5"
        >
            {children}
        </ScrollView>
    );
}
