import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { ReportLanguage } from "@seedhi/core/api/report";

/** Unicode script names. Each needs its `@expo-google-fonts/noto-sans-<script>` package. */
const LANGUAGE_SCRIPTS: Record<ReportLanguage, string> = {
    en: "Latin",
    hi: "Devanagari",
    bn: "Bengali",
    mr: "Devanagari",
    te: "Telugu",
    ta: "Tamil",
    gu: "Gujarati",
    kn: "Kannada",
    ml: "Malayalam",
    pa: "Gurmukhi",
};

const SCRIPTS = [...new Set(Object.values(LANGUAGE_SCRIPTS))];
const WEIGHTS = ["400Regular", "600SemiBold"];

const SCRIPT_CLASSES = [...SCRIPTS, "Common", "Inherited"].map((name) => `\\p{Script=${name}}`);
const PRINTABLE_TEXT = new RegExp(`^[${SCRIPT_CLASSES.join("")}]*$`, "u");

function getFontFamily(script: string): string {
    return script === "Latin" ? "Noto Sans" : `Noto Sans ${script}`;
}

/** The language's own family comes first. The others print names in their scripts. */
export function listFontFamilies(language: ReportLanguage): string[] {
    return [...new Set([LANGUAGE_SCRIPTS[language], ...SCRIPTS])].map(getFontFamily);
}

export function isPrintableText(text: string): boolean {
    return PRINTABLE_TEXT.test(text);
}

export function readFontFiles(): Buffer[] {
    const require = createRequire(import.meta.url);
    return SCRIPTS.map(getFontFamily).flatMap((family) => {
        const packageName = `@expo-google-fonts/${family.toLowerCase().replaceAll(" ", "-")}`;
        const filePrefix = family.replaceAll(" ", "");
        return WEIGHTS.map((weight) =>
            readFileSync(require.resolve(`${packageName}/${weight}/${filePrefix}_${weight}.ttf`)),
        );
    });
}
