import { readFileSync } from "node:fs";
import { join } from "node:path";
import { deriveInsights } from "@seedhi/core/rules/insights/deriveInsights";
import { createReportView } from "@seedhi/core/rules/insights/reportView";
import { expect, test } from "vitest";
import { getSuccessBody, readEnvelope } from "../../partners/bureau/cibil/replies";
import { readCibilReport } from "../../partners/bureau/cibil/report";
import { readExperianReport } from "../../partners/bureau/experian/report";

const referenceDirectory = process.env.SEEDHI_REFERENCE_DIR;

function readSampleReport(fileName) {
    const text = readFileSync(join(referenceDirectory, "bureau", "samples", fileName), "utf8");
    if (fileName.endsWith(".xml")) return readExperianReport(text).file.report;
    return readCibilReport(getSuccessBody(readEnvelope("GetCustomerAssets", JSON.parse(text)))).file
        .report;
}

test.skipIf(!referenceDirectory).each([
    ["cibil-consumer-778-one-account-constructed.json", [], undefined],
    ["cibil-consumer-655-constructed.json", ["overdue", "legal_action"], 14_901_00],
    [
        "experian-719-uat.xml",
        ["legal_action", "overdue", "over_limit", "utilisation_high"],
        1_30_001_00,
    ],
    [
        "experian-749-uat.xml",
        [
            "legal_action",
            "overdue_above_balance",
            "overdue",
            "closed_with_balance",
            "over_limit",
            "utilisation_high",
        ],
        96_301_00,
    ],
])("%s gives its severe insights and its exact pay-down", (fileName, severeCodes, amount) => {
    const insights = deriveInsights(createReportView(readSampleReport(fileName)));
    expect({
        severeCodes: [
            ...new Set(
                insights.filter(({ severity }) => severity === "high").map(({ code }) => code),
            ),
        ],
        amount: insights.find(({ code }) => code === "utilisation_high")?.values.amount,
    }).toEqual({ severeCodes, amount });
});
