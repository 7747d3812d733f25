import type { ReportLanguage } from "../api/report";
import { bn } from "./bn";
import { en } from "./en";
import enPdf from "./en/pdf.json";
import { gu } from "./gu";
import { hi } from "./hi";
import hiPdf from "./hi/pdf.json";
import { kn } from "./kn";
import { ml } from "./ml";
import { mr } from "./mr";
import { pa } from "./pa";
import { ta } from "./ta";
import { te } from "./te";

type SharedNamespace = "changes" | "credit" | "dates" | "disputeTips" | "insights";

/** `pdf` holds the template's fixed labels, which have no placeholders. */
type ReportStrings = Pick<typeof en, SharedNamespace> & { pdf: typeof enPdf };

/** Server only: an import from the app would add every report language to its bundle. */
export const reportResources: Record<ReportLanguage, ReportStrings> = {
    en: { ...en, pdf: enPdf },
    hi: { ...hi, pdf: hiPdf },
    bn,
    mr,
    te,
    ta,
    gu,
    kn,
    ml,
    pa,
};
