import type { Bureau } from "@seedhi/core/api/creditReport";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";

interface ComparisonTableProps {
    bureaus: Bureau[];
    /** `values` follow the order of `bureaus`. */
    rows: { label: string; values: string[] }[];
}

/** A label sits above its values, which leaves each bureau half of a narrow screen. */
export default function ComparisonTable({ bureaus, rows }: ComparisonTableProps) {
    const { t } = useTranslation("credit");
    const bureauNames = bureaus.map((bureau) => t(`bureaus.${bureau}`));

    return (
        <Card className="pb-1">
            <View aria-hidden className="flex-row gap-3 pb-3">
                {bureauNames.map((name) => (
                    <AppText key={name} variant="label" tone="brand" className="flex-1">
                        {name}
                    </AppText>
                ))}
            </View>
            {rows.map(({ label, values }, rowIndex) => (
                <View
                    key={rowIndex}
                    accessible
                    role="group"
                    aria-label={[
                        label,
                        ...values.map((value, index) => `${bureauNames[index]}: ${value}`),
                    ].join(". ")}
                    className="gap-0.5 border-t border-line py-3"
                >
                    <AppText variant="meta" tone="muted">
                        {label}
                    </AppText>
                    <View className="flex-row gap-3">
                        {values.map((value, index) => (
                            <AppText key={index} weight="semibold" className="flex-1">
                                {value}
                            </AppText>
                        ))}
                    </View>
                </View>
            ))}
        </Card>
    );
}
