import type { Instrument } from "@seedhi/core/api/invest";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import FigureRow from "../../components/FigureRow";
import { useAppNavigation } from "../../utils/useAppNavigation";
import { useDateFormat } from "../../utils/useDateFormat";
import InstrumentHeading from "./InstrumentHeading";
import { useInstrumentLabels } from "./useInstrumentLabels";
import { useProjection } from "./useProjection";

interface InstrumentCardProps {
    instrument: Instrument;
}

export default function InstrumentCard({ instrument }: InstrumentCardProps) {
    const { t } = useTranslation("invest");
    const { formatMonth } = useDateFormat();
    const navigation = useAppNavigation();
    const { rate, tenure } = useInstrumentLabels(instrument);
    const { maturityPayout } = useProjection(instrument, instrument.minInvest);

    return (
        <Card
            className="mt-3 gap-4"
            onPress={() => navigation.navigate("Instrument", { instrumentId: instrument.id })}
        >
            <InstrumentHeading instrument={instrument} />
            <FigureRow
                figures={[
                    { ...rate, tone: "positive" },
                    instrument.kind === "bond"
                        ? { label: t("facts.maturity"), value: formatMonth(maturityPayout.date) }
                        : tenure,
                    { label: t("facts.minimum"), value: formatRupees(instrument.minInvest) },
                ]}
            />
        </Card>
    );
}
