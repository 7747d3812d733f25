import { CARD_TYPES, type CardType } from "@seedhi/core/api/cards";
import type { CardTerms } from "@seedhi/core/api/cardTerms";
import { addCalendarDays, type CalendarDate } from "@seedhi/core/rules/calendar";
import { MONTHS_PER_YEAR } from "@seedhi/core/rules/cards/spend";
import type { CardRecord } from "../tables";
import { convertBenefits } from "./convertBenefits";
import { convertRewards, getUnitValue } from "./convertRewards";
import type { CardCorrection, Conversion } from "./corrections";
import { webUrlField } from "./sourceFields";
import type { FeeRecord, RewardRecord, SourceCard } from "./sourceSchema";

const MIN_CASHBACK_UNIT_VALUE = 0.9;
const TRAVEL_PARTNER_CATEGORIES = ["airline", "hotel", "travel-agency", "railway", "lifestyle"];
const TRAVEL_TAGS = ["travel", "lounge", "lifestyle", "dining", "movies", "entertainment", "golf"];

interface DatedRecord {
    effective_from: CalendarDate;
    effective_until?: CalendarDate | null;
}

export function isInForce(record: DatedRecord, date: CalendarDate): boolean {
    return record.effective_from <= date && date <= (record.effective_until ?? date);
}

/** Falls back to the latest record that has started, which is all that a retired card has. */
function selectRecord<Dated extends DatedRecord>(
    records: [Dated, ...Dated[]],
    date: CalendarDate,
): Dated {
    const latestFirst = records.toSorted((left, right) =>
        right.effective_from.localeCompare(left.effective_from),
    );
    return (
        latestFirst.find((record) => isInForce(record, date)) ??
        latestFirst.find((record) => record.effective_from <= date) ??
        records[0]
    );
}

function listChangeDates(
    { fees, rewards, benefits }: SourceCard,
    today: CalendarDate,
): CalendarDate[] {
    const dates = [...fees, ...rewards, ...benefits].flatMap((record) =>
        record.effective_until
            ? [record.effective_from, addCalendarDays(record.effective_until, 1)]
            : [record.effective_from],
    );
    return [...new Set(dates)].filter((date) => date > today).sort();
}

function isUpiCard({ network, metadata }: SourceCard): boolean {
    return network === "rupay" || metadata.tags.includes("upi");
}

function listTypes(
    source: SourceCard,
    rewards: RewardRecord,
    correction: CardCorrection,
): CardType[] {
    const { tags } = source.metadata;
    const matches: Record<CardType, boolean> = {
        cashback:
            (rewards.currency === "cashback" || tags.includes("cashback")) &&
            getUnitValue(rewards) >= MIN_CASHBACK_UNIT_VALUE,
        upi: isUpiCard(source),
        travel:
            rewards.currency === "miles" ||
            TRAVEL_PARTNER_CATEGORIES.includes(source.co_brand?.category ?? "") ||
            tags.some((tag) => TRAVEL_TAGS.includes(tag)),
        secured:
            source.card_type === "secured" ||
            tags.includes("secured") ||
            correction.secured === true,
    };
    return CARD_TYPES.filter((type) => matches[type]);
}

function convertFees(record: FeeRecord, correction: CardCorrection): CardTerms["fees"] {
    const { fee_waiver: waiver, cash_advance_fee: cashAdvance } = record;
    const monthlyInterest = record.finance_charge_monthly_pct;
    const lateFees = record.late_payment_slabs.map((slab) => slab.fee_inr);
    // A threshold of zero stands for a condition other than spend.
    const waiverSpend = waiver?.spend_inr
        ? (waiver.spend_inr * MONTHS_PER_YEAR) / waiver.cycle
        : null;
    return {
        joiningFee: Math.max(record.joining_fee_inr, correction.joining_fee_inr ?? 0),
        annualFee: Math.max(
            record.annual_fee_inr,
            record.renewal_fee_inr ?? 0,
            correction.annual_fee_inr ?? 0,
        ),
        waiverSpend: waiverSpend ?? correction.waiver_spend_inr ?? null,
        yearlyInterestPercent: monthlyInterest
            ? Number((monthlyInterest * MONTHS_PER_YEAR).toFixed(2))
            : null,
        forexMarkupPercent: record.forex_markup_pct ?? null,
        cashAdvanceFee: cashAdvance
            ? { percent: cashAdvance.pct, minimum: cashAdvance.min_inr }
            : null,
        maxLateFee: lateFees.length > 0 ? Math.max(...lateFees) : null,
    };
}

function convertTerms(source: SourceCard, date: CalendarDate, conversion: Conversion): CardTerms {
    const rewards = selectRecord(source.rewards, date);
    return {
        fees: convertFees(selectRecord(source.fees, date), conversion.correction),
        acceptsUpi: isUpiCard(source),
        rewards: convertRewards(rewards, source.co_brand?.partner ?? source.name, conversion),
        ...convertBenefits(selectRecord(source.benefits, date), getUnitValue(rewards), conversion),
    };
}

export function convertCard(
    source: SourceCard,
    issuerName: string,
    today: CalendarDate,
    conversion: Conversion,
): CardRecord {
    const { correction } = conversion;
    const { eligibility } = source;
    return {
        id: source.id,
        name: source.name,
        issuerId: source.issuer,
        issuerName,
        status: source.status,
        network: source.network,
        types: listTypes(source, selectRecord(source.rewards, today), correction),
        audience: correction.audience ?? null,
        // A relative path belongs to the data set's own site.
        imageUrl: webUrlField.safeParse(source.image_path).data ?? null,
        issuerPageUrl:
            source.application?.apply_url ?? selectRecord(source.fees, today).source?.url ?? null,
        minDeposit: correction.min_deposit_inr ?? null,
        notes: correction.note === undefined ? [] : [correction.note],
        verifiedOn: source.metadata.last_verified_on,
        terms: convertTerms(source, today, conversion),
        scheduledTerms: listChangeDates(source, today).map((startsOn) => ({
            startsOn,
            terms: convertTerms(source, startsOn, conversion),
        })),
        criteria: {
            minScore: eligibility.credit_score_min ?? null,
            minAge: eligibility.min_age ?? null,
            maxAge: eligibility.max_age ?? null,
            minYearlyIncomeSalaried: eligibility.income_inr_annual?.salaried ?? null,
            minYearlyIncomeSelfEmployed: eligibility.income_inr_annual?.self_employed ?? null,
        },
    };
}
