import { useEffect, useRef } from "react";
import {
    Keyboard,
    TextInput,
    type LayoutChangeEvent,
    type NativeScrollEvent,
    type NativeSyntheticEvent,
    type ScrollView,
    type View,
} from "react-native";

/** Leaves room for the field's hint or error. */
const BOTTOM_MARGIN = 48;

/**
 * Scrolls the focused input back into view once the keyboard has shrunk the scroll view, which iOS
 * does not do by itself. `contentRef` belongs on the view that wraps the scrolling content.
 */
export function useFocusedInputScroll() {
    const scrollRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const viewport = useRef({ offset: 0, height: 0 });

    useEffect(() => {
        function revealInput(_left: number, top: number, _width: number, height: number): void {
            const y = top + height + BOTTOM_MARGIN - viewport.current.height;
            if (y > viewport.current.offset) scrollRef.current?.scrollTo({ y });
        }

        const subscription = Keyboard.addListener("keyboardDidShow", () => {
            if (!contentRef.current) return;
            // The measurement fails, harmlessly, for an input in a dock, a sheet or another screen.
            TextInput.State.currentlyFocusedInput()?.measureLayout(
                contentRef.current,
                revealInput,
                () => undefined,
            );
        });
        return () => subscription.remove();
    }, []);

    function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
        viewport.current.height = nativeEvent.layout.height;
    }

    function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
        viewport.current.offset = nativeEvent.contentOffset.y;
    }

    return { scrollRef, contentRef, handleLayout, handleScroll };
}
