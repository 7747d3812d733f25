import type { Bureau } from "@seedhi/core/api/creditReport";
import { getIndianDate, type CalendarDate } from "@seedhi/core/rules/calendar";
import * as z from "zod";
import type { StandInEnvironment } from "../standIn";
import type { FileTemplate } from "./fileTemplate";
import { generateTemplate } from "./generateTemplate";
import {
    damagedTemplate,
    excellentTemplate,
    tooNewTemplate,
    typicalTemplate,
} from "./namedTemplates";
import { renderFile, type RenderedFile } from "./renderFile";

/** The number on the `alternateMobile` and `mismatch` files, in place of the user's own. */
const OTHER_MOBILE = "9000000099";

export const fileNameSchema = z.enum([
    "generated",
    "typical",
    "excellent",
    "damaged",
    "noFile",
    "tooNew",
    "verification",
    "mismatch",
    "bureauDown",
    "alternateMobile",
    "questions",
    "demographics",
]);
export type FileName = z.output<typeof fileNameSchema>;

const TEMPLATES: Partial<Record<FileName, FileTemplate>> = {
    typical: typicalTemplate,
    excellent: excellentTemplate,
    damaged: damagedTemplate,
    tooNew: tooNewTemplate,
    questions: typicalTemplate,
};

export interface HolderDetails {
    pan: string;
    phone: string;
    name?: string;
    dob?: CalendarDate;
}

/** What both bureaus hold for one PAN. */
export interface BureauRecord extends HolderDetails {
    file: FileName;
    boundOn: CalendarDate;
    /** Replaces today's date in reports, so that past months can be pulled. */
    reportDate?: CalendarDate;
    /** Searches and refreshes received, whatever their result. */
    pullCounts: Record<Bureau, number>;
    /** The last OTP that CIBIL sent for this file. */
    otp?: string;
}

export function openRecords({ openStore }: StandInEnvironment): Map<string, BureauRecord> {
    return openStore("bureauRecords");
}

export function bindRecord(
    environment: StandInEnvironment,
    binding: HolderDetails & Pick<BureauRecord, "file" | "reportDate">,
): BureauRecord {
    const records = openRecords(environment);
    const record: BureauRecord = {
        ...binding,
        ...(binding.file === "alternateMobile" && { phone: OTHER_MOBILE }),
        ...(binding.file === "mismatch" && {
            phone: OTHER_MOBILE,
            name: "Devika Menon",
            dob: "1979-08-21",
        }),
        boundOn: getIndianDate(environment.clock.now()),
        pullCounts: records.get(binding.pan)?.pullCounts ?? { cibil: 0, experian: 0 },
    };
    records.set(record.pan, record);
    return record;
}

/** Counts a pull. An unknown PAN gets a generated file, which then belongs to `details.phone`. */
export function searchRecord(
    environment: StandInEnvironment,
    bureau: Bureau,
    details: HolderDetails,
): BureauRecord {
    const record =
        openRecords(environment).get(details.pan) ??
        bindRecord(environment, { ...details, file: "generated" });
    if (record.phone === details.phone) {
        record.name ??= details.name;
        record.dob ??= details.dob;
    }
    record.pullCounts[bureau] += 1;
    return record;
}

export function renderRecord(
    { clock }: StandInEnvironment,
    bureau: Bureau,
    record: BureauRecord,
): RenderedFile {
    const { file, pan, boundOn, reportDate = getIndianDate(clock.now()) } = record;
    return renderFile(TEMPLATES[file] ?? generateTemplate(pan), bureau, { boundOn, reportDate });
}
