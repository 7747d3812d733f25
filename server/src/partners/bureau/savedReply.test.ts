import { readFileSync } from "node:fs";
import { join } from "node:path";
import { bureauReplies } from "@seedhi/dev-server/testing/bureauReplies";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildAdminProgram } from "../../adminProgram";
import { PartnerError } from "../../platform/partnerHttp";
import { describeSavedReply } from "./savedReply";

const referenceDirectory = process.env.SEEDHI_REFERENCE_DIR;
const { cibil, experian } = bureauReplies;
const FUZZ_OPTIONS = { seed: 20270108, numRuns: 150 };

async function runReadReport(filePath) {
    const lines = [];
    const program = buildAdminProgram({ printLine: (line) => lines.push(line) });
    await program.parseAsync(["read-report", filePath], { from: "user" });
    return JSON.parse(lines.join("\n"));
}

test.skipIf(!referenceDirectory)("read-report gives every reference sample's figures", async () => {
    const directory = join(referenceDirectory, "bureau");
    const { samples } = JSON.parse(readFileSync(join(directory, "expected.json"), "utf8"));
    const actual = {};
    for (const fileName of Object.keys(samples)) {
        actual[fileName] = await runReadReport(join(directory, "samples", fileName));
    }
    expect(actual).toEqual(samples);
});

test.each([
    ["cibil", { format: "cibil_consumer", score: 584, accounts: 9 }],
    ["experian", { format: "experian_xml", score: 602, accounts: 8 }],
])("a %s report gives its figures", (bureau, expected) => {
    expect(describeSavedReply(bureauReplies[bureau])).toMatchObject({
        ...expected,
        outcome: "scored",
        reportDate: "2027-01-08",
        openCards: 2,
        cardBalance: 99_000,
        cardBalanceWithLimit: 83_000,
        cardLimit: 75_000,
        utilisationPct: 110.67,
        oldestAccountMonths: 70,
        enquiries6m: 5,
        overdueTotal: 84_950,
    });
});

test.each(["-1", "000-1", "0", "5", "156", "299", "901", ""])(
    "riskScore %j is not a score",
    (riskScore) => {
        const reply = cibil.replace('"riskScore":"584"', `"riskScore":"${riskScore}"`);
        expect(describeSavedReply(reply)).toMatchObject({ outcome: "too_new", score: null });
    },
);

test("FCIREXScore is read when BureauScore is absent", () => {
    expect(describeSavedReply(experian.replaceAll("BureauScore", "FCIREXScore")).score).toBe(602);
});

test("Experian's own count is used when it lists no enquiries", () => {
    const reply = experian.replace(/<CAPS_Application_Details>.*<\/CAPS_Application_Details>/, "");
    expect(describeSavedReply(reply).enquiries6m).toBe(5);
});

test.each([
    ["consumer record not found", "no_file"],
    ["Email Validation Failed. Please try to invoke CRQ", "identity_mismatch"],
    ["Authorized to Call Masked Mobile API", "identity_mismatch"],
])("errorString %j means %s", (errorString, expected) => {
    expect(describeSavedReply(JSON.stringify({ errorString })).outcome).toBe(expected);
});

test.each([
    ["an empty body", ""],
    ["null", "null"],
    ["an empty object", "{}"],
    ["a gateway's error page", "<html><body>Bad Gateway</body></html>"],
    ["an empty Experian document", "<INProfileResponse/>"],
    ["an empty Experian envelope", '{"errorString":null,"showHtmlReportForCreditReport":null}'],
    ["an unknown errorString", '{"errorString":"Voucher Code is invalid"}'],
    ["an unknown Experian message", experian.replace("Normal Response", "SYS100009 (Try later)")],
    ["an Experian report with no score element", experian.replace(/<SCORE>.*<\/SCORE>/, "")],
    ["a CIBIL report with no score element", cibil.replace('"riskScore":"584"', "")],
    ["a garbled score", cibil.replace('"riskScore":"584"', '"riskScore":"58A"')],
    ["a garbled amount", cibil.replace('"currentBalance":"83000"', '"currentBalance":"8e4"')],
    [
        "a failed safety check",
        cibil.replace('"SafetyCheckFailure":false', '"SafetyCheckFailure":true'),
    ],
    ["an empty CIBIL asset", cibil.replace(/"Asset":.*/, '"Asset":{}}}}')],
    ["an unknown CIBIL failure", '{"FulfillOfferResponse":{"ResponseStatus":"Failure"}}'],
])("%s is an error", (_name, reply) => {
    expect(() => describeSavedReply(reply)).toThrow(PartnerError);
});

describe.each(["cibil", "experian"])("mutations of a %s report", (bureau) => {
    const reply = bureauReplies[bureau];
    const original = describeSavedReply(reply);
    const offsets = fc.noBias(fc.nat(reply.length - 1));
    const valueMatches = [...reply.matchAll(/(?<=":")[^"]+|(?<=>)[^<]+/g)].filter(
        ([value]) => value !== String(original.score),
    );

    /** Returns null when the reader refuses the reply. Any other exception fails the test. */
    function readMutation(start, length, replacement) {
        try {
            return describeSavedReply(
                reply.slice(0, start) + replacement + reply.slice(start + length),
            );
        } catch (error) {
            if (error instanceof PartnerError) return null;
            throw error;
        }
    }

    test("every truncation is an error", () => {
        fc.assert(
            fc.property(offsets, (start) => readMutation(start, reply.length, "") === null),
            FUZZ_OPTIONS,
        );
    });

    test("a corrupted span gives an error or the original score", () => {
        fc.assert(
            fc.property(offsets, fc.nat(200), fc.string(), (start, length, replacement) => {
                const result = readMutation(start, length, replacement);
                return result === null || result.score === original.score;
            }),
            FUZZ_OPTIONS,
        );
    });

    test("a replaced value gives an error or finite, non-negative figures", () => {
        const values = fc.oneof(
            fc.constantFrom(
                "",
                "NA",
                "-1",
                "-1.00",
                "00000000",
                "20260231",
                "9".repeat(400),
                "__proto__",
            ),
            fc.string({ unit: "binary" }),
        );
        fc.assert(
            fc.property(fc.constantFrom(...valueMatches), values, (match, value) => {
                const figures = Object.values(
                    readMutation(match.index, match[0].length, value) ?? {},
                );
                return figures.every(
                    (figure) =>
                        typeof figure !== "number" || (Number.isFinite(figure) && figure >= 0),
                );
            }),
            FUZZ_OPTIONS,
        );
    });
});
