import type { SnapshotChanges } from "@seedhi/core/api/changes";
import { factorSchema } from "@seedhi/core/api/creditReport";
import { describeChange } from "@seedhi/core/locales/describeChange";
import { describeFactor } from "@seedhi/core/locales/describeFactor";
import { describeInsight } from "@seedhi/core/locales/describeInsight";
import { reportResources } from "@seedhi/core/locales/report";
import {
    createTranslator,
    formatDate,
    formatMonthName,
    type Translator,
} from "@seedhi/core/locales/translator";
import { getIndianDate } from "@seedhi/core/rules/calendar";
import { formatSignedCount } from "@seedhi/core/rules/money";
import { rateFactor } from "@seedhi/core/rules/score/factorRating";
import { getScoreBand, MAX_SCORE, SCORE_BANDS } from "@seedhi/core/rules/score/scoreBand";
import type { ReportContent } from "../content";
import { isPrintableText, listFontFamilies } from "./fonts";
import { describeHealthReport } from "./healthReportData";

/** A name in a script that has no font here is replaced by its Latin form from the PAN card. */
function describeHolder({ name, nameOnPan }: ReportContent["holder"]) {
    if (nameOnPan !== null && !isPrintableText(name)) return { name: nameOnPan, nameOnPan: null };
    return { name, nameOnPan };
}

function describeScore(translator: Translator, score: number, previousScore: number | null) {
    const bands = SCORE_BANDS.map(({ band, minScore }, index) => {
        const nextBand = SCORE_BANDS[index + 1];
        return {
            code: band,
            name: translator.t(`bands.${band}`, { ns: "credit" }),
            minScore,
            maxScore: nextBand ? nextBand.minScore - 1 : MAX_SCORE,
            isCurrent: band === getScoreBand(score),
        };
    });
    const change = previousScore === null ? null : formatSignedCount(score - previousScore);
    return { value: score, change, bands };
}

/** Returns keys of `notes` in the `pdf` namespace. */
function listChangeNotes({ previous, changes, isUnexplained }: SnapshotChanges): string[] {
    if (!previous) return ["firstReport"];
    const noteKeys = [];
    if (changes.length === 0) noteKeys.push("noChanges");
    if (isUnexplained) noteKeys.push("unexplained");
    return noteKeys;
}

/**
 * Translates and formats `content` for `templates/report`. Each key of a `fields` object names its
 * label under `fields` in the `pdf` namespace.
 */
export function buildTemplateData(content: ReportContent) {
    const { language, holder, score, factors, changes, healthReport } = content;
    const strings = reportResources[language];
    // The translator holds one language, so it has no English to fall back to.
    const translator = createTranslator({ [language]: strings }, language);
    const previousScore = changes.previous?.score ?? null;

    return {
        language,
        fontFamilies: listFontFamilies(language),
        labels: strings.pdf,
        holder: describeHolder(holder),
        fields: {
            pan: holder.maskedPan,
            dob: formatDate(translator, holder.dob),
            bureau: translator.t(`bureaus.${content.bureau}`, { ns: "credit" }),
            reportDate: formatDate(translator, content.reportDate),
            downloadDate: formatDate(translator, content.downloadDate),
        },
        score: score === null ? null : describeScore(translator, score, previousScore),
        history: content.history.map((point) => {
            const date = getIndianDate(point.fetchedAt);
            return {
                score: point.score,
                month: formatMonthName(translator, date),
                year: date.slice(0, 4),
            };
        }),
        factors: factorSchema.options.map((factor) => ({
            ...describeFactor(translator, factor, factors),
            ratingCode: rateFactor(factor, factors),
        })),
        changeNotes: listChangeNotes(changes),
        changes: changes.changes.map((change) => ({
            ...describeChange(translator, change),
            effectCode: change.effect,
        })),
        insights: content.insights.map((insight) => ({
            ...describeInsight(translator, insight),
            severityCode: insight.severity,
            isStrength: insight.isStrength,
        })),
        healthReport: healthReport && describeHealthReport(translator, healthReport),
    };
}
