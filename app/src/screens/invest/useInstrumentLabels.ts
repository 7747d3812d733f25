import type { Instrument } from "@seedhi/core/api/invest";
import { useTranslation } from "react-i18next";

export function useInstrumentLabels({
    kind,
    ytmPct,
    tenureMonths,
    rating,
    payoutFrequency,
}: Instrument) {
    const { t } = useTranslation("invest");
    const unratedLabel = t(kind === "bond" ? "unratedBond" : "kinds.fd.name");
    return {
        rate: { label: t(`kinds.${kind}.rate`), value: `${ytmPct}%` },
        tenure: {
            label: t("facts.tenure"),
            value:
                tenureMonths % 12 === 0
                    ? t("years", { count: tenureMonths / 12 })
                    : t("months", { count: tenureMonths }),
        },
        payout: { label: t("facts.payout"), value: t(`payouts.${payoutFrequency}`) },
        subtitle:
            rating === null ? unratedLabel : t("rated", { kind: t(`kinds.${kind}.name`), rating }),
    };
}
