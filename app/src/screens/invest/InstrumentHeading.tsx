import type { Instrument } from "@seedhi/core/api/invest";
import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText";
import IconTile from "../../components/IconTile";
import { KIND_ICONS } from "./kindIcons";
import { useInstrumentLabels } from "./useInstrumentLabels";

interface InstrumentHeadingProps {
    instrument: Instrument;
    badge?: ReactNode;
}

export default function InstrumentHeading({ instrument, badge }: InstrumentHeadingProps) {
    const { subtitle } = useInstrumentLabels(instrument);
    return (
        <View className="flex-row items-center gap-3">
            <IconTile icon={KIND_ICONS[instrument.kind]} />
            <View className="flex-1">
                <AppText variant="row">{instrument.issuer}</AppText>
                <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
                    <AppText variant="meta" tone="muted">
                        {subtitle}
                    </AppText>
                    {badge}
                </View>
            </View>
        </View>
    );
}
