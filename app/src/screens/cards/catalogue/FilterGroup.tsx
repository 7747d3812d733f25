import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import ChipRow from "../../../components/ChipRow";

interface FilterGroupProps {
    label: string;
    children: ReactNode;
}

/** One scrolling line, so that the sheet's buttons stay in view for any number of options. */
export default function FilterGroup({ label, children }: FilterGroupProps) {
    return (
        <View role="group" aria-label={label}>
            <AppText variant="label" tone="muted">
                {label}
            </AppText>
            <ChipRow isScrollable>{children}</ChipRow>
        </View>
    );
}
