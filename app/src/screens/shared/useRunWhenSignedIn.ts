import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useIsSignedIn } from "../../queries/session";
import { useAppNavigation } from "../../utils/useAppNavigation";

/** Returns a function that runs a personal action, after taking a guest through sign-in. */
export function useRunWhenSignedIn(): (action: () => void) => void {
    const navigation = useAppNavigation();
    const isSignedIn = useIsSignedIn();
    const isFocused = useIsFocused();
    const pendingAction = useRef<(() => void) | null>(null);

    useEffect(() => {
        if (!isFocused) return;
        const action = pendingAction.current;
        pendingAction.current = null;
        if (isSignedIn) action?.();
    }, [isFocused, isSignedIn]);

    return (action) => {
        if (isSignedIn) return action();
        pendingAction.current = action;
        navigation.navigate("Auth");
    };
}
