import { decodeXML } from "entities";
import * as z from "zod";
import { PartnerError } from "../../../platform/partnerHttp";
import type { BureauFile } from "../bureauClient";
import { textValue, validateReply } from "../wireValues";
import { readExperianReport } from "./report";

const NO_RECORD_PATTERN = /consumer record not found/i;
const MOBILE_NOT_ON_FILE_PATTERN = /validation failed|authorized to call masked mobile api/i;

const envelopeSchema = z.object({
    errorString: textValue,
    stageOneId_: textValue,
    stgOneHitId: textValue,
    showHtmlReportForCreditReport: textValue,
});

export interface ExperianReply {
    hitId: string | null;
    errorText: string | null;
    /** Null when the reply holds no report. */
    reportDate: string | null;
    file: BureauFile | null;
}

export function readExperianReply(json: unknown): ExperianReply {
    const envelope = validateReply(envelopeSchema, json);
    const escapedXml = envelope.showHtmlReportForCreditReport;
    return {
        hitId: envelope.stageOneId_ ?? envelope.stgOneHitId,
        errorText: envelope.errorString,
        ...(escapedXml === null
            ? { reportDate: null, file: null }
            : readExperianReport(decodeXML(escapedXml))),
    };
}

/** Explains a reply with no file. Unknown text throws: it never counts as "no file". */
export function classifyMissingFile(reply: ExperianReply): "no_file" | "identity_mismatch" {
    const errorText = reply.errorText ?? "(empty)";
    if (reply.reportDate !== null || NO_RECORD_PATTERN.test(errorText)) return "no_file";
    if (MOBILE_NOT_ON_FILE_PATTERN.test(errorText)) return "identity_mismatch";
    throw new PartnerError(`Experian reply has no report and an unknown errorString: ${errorText}`);
}
