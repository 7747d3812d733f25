import {
    PERKS,
    type CardTerms,
    type LoungeAccess,
    type Milestone,
    type Perk,
} from "@seedhi/core/api/cardTerms";
import { MONTHS_PER_YEAR } from "@seedhi/core/rules/cards/spend";
import { convertRupeesToPaise, PAISE_PER_RUPEE } from "@seedhi/core/rules/money";
import type { Conversion, MilestoneCorrection } from "./corrections";
import type { BenefitRecord, SourceLounge, SourceMilestone } from "./sourceSchema";

const UNCOUNTED: MilestoneCorrection = { counted: false };
const EVERY_MILESTONE_KEY = "all";

interface CorrectedMilestone {
    source: SourceMilestone;
    correction: MilestoneCorrection;
}

function getRecurrence({
    trigger_window: window,
    is_repeatable,
}: SourceMilestone): Milestone["recurrence"] {
    const isOnce = window === "first-year" || window === "one-time" || is_repeatable === false;
    return isOnce ? "once" : "every_period";
}

/** Returns a milestone with no value when the file does not say enough to count it. */
function convertMilestone(
    { source, correction }: CorrectedMilestone,
    unitValue: number,
): Milestone {
    const spend = correction.spend_inr ?? source.spend_inr;
    const recurrence = correction.recurrence ?? getRecurrence(source);
    // A recurring milestone with no threshold has a condition other than spend, such as a birthday.
    const isCounted =
        correction.counted !== false &&
        source.reward_kind !== "fee-waiver" &&
        (spend > 0 || recurrence !== "every_period");

    // `value_inr` is often at face value, so units are valued as the card's other rewards are.
    const paysUnits = source.reward_kind === "points" || source.reward_kind === "miles";
    const unitCount = correction.units ?? (paysUnits ? source.reward_units : null);
    const realisedValue = unitCount ? convertRupeesToPaise(unitCount * unitValue) : Infinity;
    return {
        description: source.benefit,
        spend,
        monthCount: correction.months ?? source.cycle,
        categories: correction.covers ?? null,
        value: isCounted
            ? Math.min(source.value_inr ?? 0, correction.value_inr ?? realisedValue)
            : 0,
        recurrence,
    };
}

function listCorrectedMilestones(
    { milestones }: BenefitRecord,
    { correction, addWarning }: Conversion,
): CorrectedMilestone[] {
    const getKey = (milestone: SourceMilestone) => String(milestone.spend_inr / PAISE_PER_RUPEE);
    const validKeys = [EVERY_MILESTONE_KEY, ...milestones.map(getKey)];
    const staleKeys = [...correction.milestones.keys()].filter((key) => !validKeys.includes(key));
    for (const key of staleKeys)
        addWarning(`corrected milestone ${key} is missing, so no uncorrected one is counted`);

    const defaultCorrection =
        staleKeys.length > 0 ? UNCOUNTED : correction.milestones.get(EVERY_MILESTONE_KEY);
    return milestones.map((source) => ({
        source,
        correction: correction.milestones.get(getKey(source)) ?? defaultCorrection ?? {},
    }));
}

// A gift's condition is prose, so only the first gift counts, and only if a correction states it.
function listWelcomeGifts(
    { welcome }: BenefitRecord,
    { correction }: Conversion,
): CorrectedMilestone[] {
    return welcome.map((gift, index) => ({
        source: { ...gift, spend_inr: 0, cycle: 1, trigger_window: "one-time" },
        correction: index === 0 ? (correction.welcome ?? UNCOUNTED) : UNCOUNTED,
    }));
}

function convertLounge(lounge: SourceLounge): LoungeAccess | null {
    if (!lounge?.visits_per_cycle) return null;
    const { visits_per_cycle: visitCount, cycle = MONTHS_PER_YEAR } = lounge;
    return {
        yearlyVisitCount:
            visitCount === "unlimited" ? null : Math.floor((visitCount * MONTHS_PER_YEAR) / cycle),
        requiresSpend: Boolean(lounge.spend_threshold_inr),
    };
}

function listPerks(record: BenefitRecord): Perk[] {
    const details: Record<Perk, unknown> = {
        fuel_surcharge: record.fuel_surcharge_waiver,
        dining: record.dining,
        movies: record.movies,
        golf: record.golf,
        insurance: record.insurance[0],
        concierge: record.concierge,
    };
    return PERKS.filter((perk) => Boolean(details[perk]));
}

export function convertBenefits(
    record: BenefitRecord,
    unitValue: number,
    conversion: Conversion,
): Pick<CardTerms, "milestones" | "benefits"> {
    const milestones = [
        ...listWelcomeGifts(record, conversion),
        ...listCorrectedMilestones(record, conversion),
    ].map((milestone) => convertMilestone(milestone, unitValue));
    const uncounted = milestones.filter(({ value }) => value === 0);
    return {
        milestones: milestones.filter(({ value }) => value > 0),
        benefits: {
            domesticLounge: convertLounge(record.lounge_access?.domestic),
            internationalLounge: convertLounge(record.lounge_access?.international),
            perks: listPerks(record),
            extras: [
                ...uncounted.map(({ description }) => description),
                ...record.other.map(({ name }) => name),
            ],
        },
    };
}
