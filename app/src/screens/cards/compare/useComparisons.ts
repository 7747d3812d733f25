import type { Card } from "@seedhi/core/api/cards";
import type { SpendProfile } from "@seedhi/core/api/cardSpend";
import { calculateCardValue } from "@seedhi/core/rules/cards/cardValue";
import {
    compileTerms,
    getCoverage,
    type CompiledTerms,
} from "@seedhi/core/rules/cards/compileTerms";
import { listSpendEntries, type SpendEntry } from "@seedhi/core/rules/cards/spend";
import { buildKeyFacts } from "@seedhi/core/rules/cards/summary";
import type { Paise } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import { useCardStandings } from "../../../queries/offers";
import { formatWorth } from "../formatWorth";
import { useKeyFactLabels } from "../useKeyFactLabels";
import { formatRuleRate, useTermLabels } from "../useTermLabels";
import type { Comparison } from "./ComparisonRow";

const LOUNGE_KINDS = ["domesticLounge", "internationalLounge"] as const;

export function useComparisons(
    cards: Card[],
    profile: SpendProfile,
): { title: string; rows: Comparison[] }[] {
    const { t } = useTranslation(["cards", "offers"]);
    const labels = useTermLabels();
    const listCosts = useKeyFactLabels();
    const standings = useCardStandings();
    const entries = listSpendEntries(profile);
    const compiledTerms = cards.map(({ terms }) => compileTerms(terms));
    const values = compiledTerms.map((terms) => calculateCardValue(terms, entries));
    const costsByCard = cards.map((card) => listCosts(buildKeyFacts(card)));

    function compareWorth(label: string, amounts: Paise[]): Comparison {
        const cells = amounts.map((amount) => {
            const isBest = amount === Math.max(...amounts) && amount > Math.min(...amounts);
            return {
                value: formatWorth(amount),
                note: isBest ? t("compare.best") : undefined,
                isBest,
            };
        });
        return { label, cells };
    }

    function describeRate(terms: CompiledTerms, entry: SpendEntry): Comparison["cells"][number] {
        const { ruleIndex } = getCoverage(terms, entry);
        const rule = ruleIndex === null ? undefined : terms.rules[ruleIndex]?.source;
        return rule
            ? { value: formatRuleRate(rule), note: labels.describeCap(rule)[0] }
            : { value: "0%" };
    }

    function describeStanding({ id }: Card): Comparison["cells"][number] {
        const standing = standings.get(id);
        return {
            value: standing ? t(`offers:statuses.${standing.status}`) : t("verdict.unconfirmed"),
        };
    }

    const standingRows = cards.some(({ id }) => standings.has(id))
        ? [{ label: t("verdict.takeQuestion"), cells: cards.map(describeStanding) }]
        : [];
    return [
        {
            title: t("compare.forYou"),
            rows: [
                compareWorth(
                    t("working.totals.later"),
                    values.map(({ netYearly }) => netYearly),
                ),
                compareWorth(
                    t("working.totals.first"),
                    values.map(({ netFirstYear }) => netFirstYear),
                ),
                ...standingRows,
            ],
        },
        {
            title: t("facts.title"),
            rows: (costsByCard[0] ?? []).map(({ label }, index) => ({
                label,
                cells: costsByCard.map((costs) => ({ value: costs[index]?.value ?? "" })),
            })),
        },
        {
            title: t("rules.title"),
            rows: entries.map((entry) => ({
                label: labels.describeEntry(entry),
                cells: compiledTerms.map((terms) => describeRate(terms, entry)),
            })),
        },
        {
            title: t("benefits.title"),
            rows: LOUNGE_KINDS.map((kind) => ({
                label: t(`benefits.${kind}`),
                cells: cards.map(({ terms }) => ({
                    value: labels.describeLounge(terms.benefits[kind]),
                })),
            })),
        },
    ].filter(({ rows }) => rows.length > 0);
}
