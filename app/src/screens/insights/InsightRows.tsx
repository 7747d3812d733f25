import type { InsightRow } from "@seedhi/core/locales/describeInsight";
import { View } from "react-native";
import AppText from "../../components/AppText";

interface InsightRowsProps {
    rows: InsightRow[];
}

export default function InsightRows({ rows }: InsightRowsProps) {
    return rows.map(({ label, caption, value }, index) => (
        <View
            key={index}
            accessible
            className="flex-row items-center gap-3 border-t border-line pt-2"
        >
            <View className="flex-1">
                <AppText variant="label" weight="regular">
                    {label}
                </AppText>
                {caption !== undefined && (
                    <AppText variant="meta" tone="muted">
                        {caption}
                    </AppText>
                )}
            </View>
            <AppText variant="label" className="max-w-[55%] text-right">
                {value}
            </AppText>
        </View>
    ));
}
