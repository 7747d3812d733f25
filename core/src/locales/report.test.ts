import { readdirSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { reportLanguageSchema } from "../api/report";
import { reportResources } from "./report";

const PDF_NAMESPACES = ["changes", "credit", "dates", "disputeTips", "insights", "pdf"];
const UNTRANSLATED_TEXT = /{{.*?}}|CIBIL|Experian|Seedhi|EMI|PAN/g;

function listTexts(node) {
    return typeof node === "string" ? [node] : Object.values(node).flatMap(listTexts);
}

// locales.test.ts compares the keys and placeholders of each file with the English one.
describe.each(reportLanguageSchema.options)("report language %s", (language) => {
    test("has a file for every namespace of the PDF", () => {
        const expectedFileNames = PDF_NAMESPACES.map((namespace) => `${namespace}.json`);
        expect(readdirSync(join(import.meta.dirname, language))).toEqual(
            expect.arrayContaining(expectedFileNames),
        );
    });

    test("has no letter or mark of another script", () => {
        const { script } = new Intl.Locale(language).maximize();
        const foreignLetter = new RegExp(`(?!\\p{Script=${script}})[\\p{L}\\p{M}]`, "u");
        const foreignTexts = PDF_NAMESPACES.flatMap((namespace) =>
            listTexts(reportResources[language][namespace]),
        ).filter((text) => foreignLetter.test(text.replace(UNTRANSLATED_TEXT, "")));
        expect(foreignTexts).toEqual([]);
    });

    test("needs only the plural forms that the English files define", () => {
        const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
        expect(pluralCategories).toEqual(["one", "other"]);
    });
});
