import { View } from "react-native";
import AppText from "../../../components/AppText";
import type { TextTone } from "../../../theme/colors";

export interface TermText {
    title: string;
    details?: string[];
}

interface TermRowProps extends TermText {
    value: string;
    valueTone?: TextTone;
}

export default function TermRow({ title, details = [], value, valueTone }: TermRowProps) {
    return (
        <View accessible className="flex-row gap-4">
            <View className="flex-1">
                <AppText>{title}</AppText>
                {details.map((detail) => (
                    <AppText key={detail} variant="meta" tone="muted">
                        {detail}
                    </AppText>
                ))}
            </View>
            <AppText weight="semibold" tone={valueTone} className="max-w-[45%] text-right">
                {value}
            </AppText>
        </View>
    );
}
