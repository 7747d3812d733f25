import { renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, TextInput } from "react-native";
import { useFocusedInputScroll } from "./useFocusedInputScroll";

function showKeyboard({ inputTop, viewportHeight }) {
    const { scrollRef, contentRef, handleLayout } =
        renderHook(useFocusedInputScroll).result.current;
    scrollRef.current = { scrollTo: jest.fn() };
    contentRef.current = {};
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
        measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, 48),
    });

    handleLayout({ nativeEvent: { layout: { height: viewportHeight } } });
    DeviceEventEmitter.emit("keyboardDidShow", {});
    return scrollRef.current.scrollTo;
}

test("an input that the keyboard covers is scrolled into view with its hint", () => {
    expect(showKeyboard({ inputTop: 500, viewportHeight: 300 })).toHaveBeenCalledWith({ y: 296 });
});

test("a visible input is not scrolled", () => {
    expect(showKeyboard({ inputTop: 100, viewportHeight: 300 })).not.toHaveBeenCalled();
});
