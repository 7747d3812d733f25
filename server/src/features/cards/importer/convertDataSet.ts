import type { CalendarDate } from "@seedhi/core/rules/calendar";
import { RATE_SCALE } from "@seedhi/core/rules/cards/rate";
import { getHighestRate } from "@seedhi/core/rules/cards/rewardRule";
import type { CardRecord } from "../tables";
import { convertCard } from "./convertCard";
import { EMPTY_CORRECTION, type Corrections } from "./corrections";
import { listPlausibilityWarnings } from "./plausibility";
import type { DataSet } from "./readDataSet";

function assertRatesArePossible(filePath: string, record: CardRecord): void {
    const rules = [record, ...record.scheduledTerms].flatMap(({ terms }) => [
        terms.rewards.baseRule,
        ...terms.rewards.rules,
    ]);
    const impossibleRule = rules.find((rule) => getHighestRate(rule) > RATE_SCALE);
    if (impossibleRule)
        throw new Error(`${filePath}: rewards: rule "${impossibleRule.label}" pays over 100%`);
}

/** Returns a record for each card file, and warnings about the cards that are on offer. */
export function convertDataSet(
    { cardFiles, issuers }: DataSet,
    corrections: Corrections,
    today: CalendarDate,
): { records: CardRecord[]; warnings: string[] } {
    const issuerNames = new Map(issuers.map(({ id, name }) => [id, name]));
    const warnings = new Set<string>();

    const records = cardFiles.map(({ filePath, content: source }) => {
        const issuerName = issuerNames.get(source.issuer);
        if (issuerName === undefined)
            throw new Error(
                `${filePath}: issuer: "${source.issuer}" is not a lender and has no file under issuers/`,
            );

        function addWarning(message: string): void {
            if (source.status === "active") warnings.add(`warning ${source.id}: ${message}`);
        }
        const correction = corrections.cards.get(source.id) ?? EMPTY_CORRECTION;
        const record = convertCard(source, issuerName, today, {
            corrections,
            correction,
            addWarning,
        });
        assertRatesArePossible(filePath, record);
        listPlausibilityWarnings(source, record, today).forEach(addWarning);
        return record;
    });
    return { records, warnings: [...warnings] };
}
