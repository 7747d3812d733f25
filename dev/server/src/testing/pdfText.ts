import { getDocumentProxy } from "unpdf";

interface TextRun {
    text: string;
    pageNumber: number;
    left: number;
    right: number;
    baseline: number;
}

/** Returns each run of selectable text with its position in points. */
export async function readPdfTextRuns(pdf: Uint8Array | ArrayBuffer) {
    const document = await getDocumentProxy(new Uint8Array(pdf));
    const runs: TextRun[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
        const page = await document.getPage(pageNumber);
        for (const item of (await page.getTextContent()).items) {
            if (!("str" in item)) continue;
            const left = Number(item.transform[4]);
            const baseline = Number(item.transform[5]);
            runs.push({ text: item.str, pageNumber, left, right: left + item.width, baseline });
        }
    }
    await document.destroy();
    return runs;
}

export async function readPdfText(pdf: Uint8Array | ArrayBuffer): Promise<string> {
    const runs = await readPdfTextRuns(pdf);
    return runs
        .map(({ text }) => text)
        .join(" ")
        .replace(/\s+/g, " ");
}
