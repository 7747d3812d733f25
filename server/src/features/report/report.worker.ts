import type { ReportContent } from "./content";
import { compilePdf } from "./pdf/compilePdf";
import { buildTemplateData } from "./pdf/templateData";

export default function renderReport(content: ReportContent): Uint8Array {
    return compilePdf(buildTemplateData(content));
}
