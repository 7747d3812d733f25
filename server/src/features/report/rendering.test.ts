import { reportLanguageSchema } from "@seedhi/core/api/report";
import { buildHealthReport } from "@seedhi/core/rules/healthReport/buildHealthReport";
import { MAX_NAME_LENGTH } from "@seedhi/core/rules/input/identity";
import { compareReports } from "@seedhi/core/rules/insights/compareReports";
import { deriveInsights } from "@seedhi/core/rules/insights/deriveInsights";
import { createReportView } from "@seedhi/core/rules/insights/reportView";
import { calculateFactors } from "@seedhi/core/rules/score/factors";
import { buildLargeReport } from "@seedhi/dev-server/testing/largeReport";
import { readPdfText, readPdfTextRuns } from "@seedhi/dev-server/testing/pdfText";
import { buildAccount, buildEnquiry, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { createRenderPool } from "./renderPool";
import renderReport from "./report.worker";

const PAGE_CENTER_PT = 297;
const RIGHT_MARGIN_PT = 551;
const UNTRANSLATED_TEXT =
    /Kavya|Rao|X{6}234F|Seedhi|CIBIL|Experian|PAN|EMI|Nilgiri|Bank of Palar|Bank|Konark Card Services|Tapti Finance Ltd/g;

const holder = { name: "Kavya Rao", nameOnPan: null, dob: "1990-03-05", maskedPan: "XXXXXX234F" };

function buildContent(report, overrides = {}) {
    const previousReport = buildLargeReport(3, 1);
    return {
        language: "en",
        holder,
        bureau: report.bureau,
        reportDate: report.reportDate,
        downloadDate: "2027-01-09",
        score: report.score,
        factors: calculateFactors(report),
        history: [
            { score: 741, fetchedAt: "2026-12-09T04:30:00Z" },
            { score: 720, fetchedAt: "2027-01-08T04:30:00Z" },
        ],
        changes: {
            previous: { score: 741 },
            isUnexplained: false,
            changes: compareReports(previousReport, report),
        },
        insights: deriveInsights(createReportView(report)),
        healthReport: buildHealthReport(report, { ...previousReport, bureau: "experian" }),
        ...overrides,
    };
}

function renderText(report, overrides) {
    return readPdfText(renderReport(buildContent(report, overrides)));
}

function renderWithName(name, language = "en") {
    return renderReport(
        buildContent(buildReport(), {
            language,
            holder: { ...holder, name, nameOnPan: "Lakshmi" },
        }),
    );
}

async function measureRightEdge(pdf) {
    const runs = await readPdfTextRuns(pdf);
    return Math.max(...runs.map(({ right }) => right));
}

describe.each(reportLanguageSchema.options.filter((language) => language !== "en"))(
    "the %s report",
    (language) => {
        let pdf;
        beforeAll(() => {
            pdf = renderReport(buildContent(buildLargeReport(7), { language }));
        });

        test("has no English word or raw key", async () => {
            const text = await readPdfText(pdf);
            // PDF.js ignores `ActualText`, so it reads some conjunct glyphs as stray Latin letters.
            expect(text.replace(UNTRANSLATED_TEXT, "").match(/[a-z]{4,}/gi)).toBeNull();
        });

        test("is laid out from left to right", async () => {
            const firstField = (await readPdfTextRuns(pdf)).find(({ text }) => text === "PAN");
            expect(firstField.left).toBeLessThan(PAGE_CENTER_PT);
        });
    },
);

describe("names", () => {
    test.each([
        ["Bengali", "লক্ষ্মী"],
        ["Gujarati", "લક્ષ્મી"],
        ["Gurmukhi", "ਲਕਸ਼ਮੀ"],
        ["Kannada", "ಲಕ್ಷ್ಮಿ"],
        ["Malayalam", "ലക്ഷ്മി"],
        ["Tamil", "லட்சுமி"],
        ["Telugu", "లక్ష్మి"],
    ])("a %s name embeds its font in a Hindi report", (script, name) => {
        expect(renderWithName(name, "hi").includes(`NotoSans${script}`)).toBe(true);
    });

    test("a Devanagari name is selectable in a Tamil report", async () => {
        expect(await readPdfText(renderWithName("कमल", "ta"))).toContain("कमल");
    });

    test("a name in a script without a font is replaced by the name on the PAN card", async () => {
        expect(await readPdfText(renderWithName("ଲକ୍ଷ୍ମୀ"))).toContain("Seedhi Lakshmi PAN");
    });

    test("an unbroken name of the maximum length stays inside the margin", async () => {
        expect(await measureRightEdge(renderWithName("W".repeat(MAX_NAME_LENGTH)))).toBeLessThan(
            RIGHT_MARGIN_PT,
        );
    });

    test("an unbroken lender name stays inside the margin", async () => {
        const lenderName = "W".repeat(200);
        const report = buildReport({
            accounts: [buildAccount({ lenderName, balance: 90_000_00, overdueAmount: 5_000_00 })],
            enquiries: [buildEnquiry({ lenderName })],
        });
        expect(await measureRightEdge(renderReport(buildContent(report)))).toBeLessThan(
            RIGHT_MARGIN_PT,
        );
    });

    test.each(['#panic("x") *b* $x$ ] <a> @r \\', "{{suffix}} $t(notReported)"])(
        "lender name %s prints literally",
        async (lenderName) => {
            const report = buildReport({ accounts: [buildAccount({ lenderName })] });
            expect(await renderText(report)).toContain(`${lenderName} · Credit card ending 4417`);
        },
    );

    test("a lone surrogate in a lender name does not fail the report", async () => {
        const report = buildReport({
            accounts: [buildAccount({ lenderName: "\ud800 Kaveri Bank" })],
        });
        expect(await renderText(report)).toContain("Kaveri Bank");
    });
});

describe("sections", () => {
    test("the payment grid shows days late, asset classes and gaps in month order", async () => {
        const paymentHistory = [
            { month: "2026-04", daysPastDue: null, assetClass: "doubtful" },
            { month: "2026-03", daysPastDue: 45, assetClass: null },
            { month: "2026-01", daysPastDue: 0, assetClass: null },
        ];
        const text = await renderText(
            buildReport({ accounts: [buildAccount({ paymentHistory })] }),
        );
        expect(text).toContain("Nov Dec 2026 0 – 45 DBT");
    });

    test.each([
        [300, "Needs work"],
        [900, "Excellent"],
    ])("the gauge shows the boundary score %i", async (score, expectedBand) => {
        expect(await renderText(buildReport({ score }))).toContain(`${score} ${expectedBand}`);
    });

    test("a file that is too new shows no score", async () => {
        expect(await renderText(buildReport({ score: null }), { history: [] })).toContain(
            "Credit score No score yet",
        );
    });

    test("a file without accounts says so", async () => {
        expect(await renderText(buildReport({ accounts: [] }))).toContain(
            "Accounts None is listed",
        );
    });

    test.each([
        ["This is your first report.", { previous: null, isUnexplained: false }],
        ["are the same as in the last report.", { previous: { score: 720 }, isUnexplained: false }],
        ["Nothing in the report explains", { previous: { score: 741 }, isUnexplained: true }],
    ])("an empty list of changes has the note: %s", async (expectedNote, changes) => {
        expect(await renderText(buildReport(), { changes: { ...changes, changes: [] } })).toContain(
            expectedNote,
        );
    });

    test("a 60-account report has the details of every account", async () => {
        const text = await renderText(buildLargeReport(60));
        expect(text.match(/Ownership/g)).toHaveLength(60);
    });

    test("an insight that is longer than a page prints each row on its own line", async () => {
        const enquiries = Array.from({ length: 80 }, (_, index) =>
            buildEnquiry({ key: `enquiry-${index}` }),
        );
        const runs = await readPdfTextRuns(renderReport(buildContent(buildReport({ enquiries }))));
        const rowPositions = runs
            .filter(({ text }) => text.startsWith("Drops off"))
            .map(({ pageNumber, baseline }) => `${pageNumber}:${baseline}`);
        expect(new Set(rowPositions).size).toBe(80);
    });
});

test("the pool refuses a render when its queue is full", async () => {
    const { renderPdf, closePool } = createRenderPool({ maxThreads: 1, maxQueueSize: 1 });
    onTestFinished(closePool);
    const content = buildContent(buildReport());
    // Starts the thread, so that the next render does not wait in the queue.
    await renderPdf(content);

    const results = await Promise.allSettled([content, content, content].map(renderPdf));
    expect(results).toMatchObject([
        { status: "fulfilled" },
        { status: "fulfilled" },
        { reason: { code: "service_unavailable" } },
    ]);
});
