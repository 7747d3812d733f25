import type { MissingInput } from "@seedhi/core/api/eligibility";
import { useAppNavigation } from "../../utils/useAppNavigation";

/** Returns a function that opens the screen on which the user can supply an input. */
export function useMissingInputAction(): (missingInput: MissingInput) => void {
    const navigation = useAppNavigation();
    return (missingInput) => {
        if (missingInput === "report")
            navigation.navigate("ScoreTab", { screen: "Score", pop: true });
        else navigation.navigate("Eligibility");
    };
}
