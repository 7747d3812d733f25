import { reportArbitrary } from "@seedhi/dev-server/testing/reportArbitrary";
import { buildAccount, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import fc from "fast-check";
import { expect, test } from "vitest";
import { CHANGE_CODES } from "../api/changes";
import { INSIGHT_CODES } from "../api/insights";
import { compareReports } from "../rules/insights/compareReports";
import { deriveInsights } from "../rules/insights/deriveInsights";
import { createReportView } from "../rules/insights/reportView";
import { describeChange } from "./describeChange";
import { describeInsight } from "./describeInsight";
import { interfaceResources } from "./interface";
import { createTranslator } from "./translator";

const UNRESOLVED_TEXT = /{{|undefined|NaN|“”|\.(title|evidence|step|detail)/;

const reports = [
    buildReport({ accounts: [buildAccount({ openedOn: "2026-11-01" })], score: null }),
    buildReport({ unlistedEnquiryCount: 4 }),
    ...fc.sample(reportArbitrary, { seed: 20270108, numRuns: 400 }),
];
const insights = reports.flatMap((report) => deriveInsights(createReportView(report, ["row-0"])));
const changes = reports
    .slice(1)
    .flatMap((report, index) =>
        compareReports({ ...reports[index], reportDate: "2026-12-09" }, report),
    );

test.each(["en", "hi"])(
    "every insight code is derived and has complete sentences in %s",
    (language) => {
        const translator = createTranslator(interfaceResources, language);
        for (const code of INSIGHT_CODES) {
            const insight = insights.find((candidate) => candidate.code === code);
            expect(JSON.stringify(describeInsight(translator, insight))).not.toMatch(
                UNRESOLVED_TEXT,
            );
        }
    },
);

test.each(["en", "hi"])(
    "every change code is derived and has complete sentences in %s",
    (language) => {
        const translator = createTranslator(interfaceResources, language);
        for (const code of CHANGE_CODES) {
            const change = changes.find((candidate) => candidate.code === code);
            expect(JSON.stringify(describeChange(translator, change))).not.toMatch(UNRESOLVED_TEXT);
        }
    },
);

test("a utilisation insight names the card, the rupees and the estimate", () => {
    const [insight] = deriveInsights(
        createReportView(buildReport({ accounts: [buildAccount({ balance: 82_000_00 })] })),
    );
    expect(describeInsight(createTranslator(interfaceResources, "en"), insight)).toMatchObject({
        step: "Pay ₹52,001 to bring your total use under 30%.",
        paymentRows: [
            {
                label: "Nilgiri Bank · Credit card ending 4417",
                caption: "At 82% of its limit",
                value: "₹52,001",
            },
        ],
        estimate: "Estimated +10 to +40 points, once your bank next reports.",
    });
});
