import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface PhoneColumnProps {
    children: ReactNode;
}

export default function PhoneColumn({ children }: PhoneColumnProps) {
    return (
        <View style={styles.backdrop}>
            <View style={styles.column}>{children}</View>
        </View>
    );
}

// Not classes: uniwind scans only the `app` directory.
const styles = StyleSheet.create({
    backdrop: { flex: 1, alignItems: "center", backgroundColor: "#1B1E2F" },
    column: { flex: 1, width: "100%", maxWidth: 430, overflow: "hidden" },
});
