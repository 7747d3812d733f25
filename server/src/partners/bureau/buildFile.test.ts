import { bureauReplies } from "@seedhi/dev-server/testing/bureauReplies";
import { expect, test } from "vitest";
import { readCibilReport } from "./cibil/report";
import { readExperianReport } from "./experian/report";
import { formatLenderName } from "./lenderName";

function readCibilAccount(Tradeline) {
    const assets = JSON.parse(bureauReplies.cibil).GetCustomerAssetsResponse
        .GetCustomerAssetsSuccess;
    assets.Asset.TrueLinkCreditReport.TradeLinePartition = { accountTypeSymbol: 5, Tradeline };
    return readCibilReport(assets).file.report.accounts[0];
}

function readExperianAccount(elements) {
    const xml = bureauReplies.experian.replace(
        /(?<=<CAIS_Account_DETAILS>).*(?=<\/CAIS_Account_DETAILS>)/,
        elements,
    );
    return readExperianReport(xml).file.report.accounts[0];
}

test.each([
    [{ currentBalance: "-350" }, { balance: 0 }],
    [{ currentBalance: 1240.5 }, { balance: 1240_50, type: "personal_loan" }],
    [{ GrantedTrade: { CreditLimit: "000023434" } }, { creditLimit: 23_434_00 }],
    [
        { GrantedTrade: [{ CreditLimit: "0", EMIAmount: "-1.00" }] },
        { creditLimit: null, emi: null },
    ],
    [{ dateOpened: "2026-08-01+05:30" }, { openedOn: "2026-08-01" }],
    [{ dateClosed: "1900-01-01+05:30" }, { isOpen: true }],
    [{ dateClosed: "NA" }, { isOpen: true }],
    [{ accountNumber: "4111-1111-1111-4417" }, { numberSuffix: "4417" }],
    [{ AccountDesignator: { symbol: "2" } }, { ownership: "add_on" }],
    [
        { AccountCondition: { abbreviation: "suitFiledStatus", symbol: "01" } },
        { adverseStatuses: ["suit_filed"] },
    ],
    [
        { AccountCondition: { abbreviation: "creditFacilityStatus", symbol: "01" } },
        { adverseStatuses: ["restructured"] },
    ],
    [{ writtenOffPrincipal: "500" }, { adverseStatuses: ["written_off"] }],
])("CIBIL tradeline %j reads as %j", (tradeline, expected) => {
    expect(readCibilAccount(tradeline)).toMatchObject(expected);
});

test.each([
    ["Account_Status", "13", { isOpen: false }],
    ["Account_Status", "32", { isOpen: true, adverseStatuses: ["settled"] }],
    ["Account_Status", "45", { adverseStatuses: ["settled", "written_off"] }],
    ["Written_off_Settled_Status", "00", { adverseStatuses: ["restructured"] }],
    ["Written_off_Settled_Status", "99", { adverseStatuses: [] }],
    ["SuitFiled_WillfulDefault", "02", { adverseStatuses: ["wilful_default"] }],
    ["AccountHoldertypeCode", "2", { ownership: "joint" }],
    ["Account_Type", "36", { group: "card_like" }],
    ["Account_Type", "98", { group: "unclassified", type: "other" }],
    ["Account_Number", "XXXXXXXX", { numberSuffix: null }],
    ["Subscriber_Name", "L&amp;T FINANCE", { lenderName: "L&T Finance" }],
])("Experian %s %j reads as %j", (tag, value, expected) => {
    expect(readExperianAccount(`<${tag}>${value}</${tag}>`)).toMatchObject(expected);
});

test("an entity that a DOCTYPE declares is not expanded", () => {
    const xml = `<!DOCTYPE r [<!ENTITY Name "Expanded">]>${bureauReplies.experian.replace("KONARK CARD SERVICES", "&Name;")}`;
    expect(readExperianReport(xml).file.report.accounts[0].lenderName).toBe("&Name;");
});

test("duplicate accounts get distinct keys", () => {
    const assets = JSON.parse(bureauReplies.cibil).GetCustomerAssetsResponse
        .GetCustomerAssetsSuccess;
    const [first, second] = readCibilReport(assets).file.report.accounts.filter(
        ({ numberSuffix }) => numberSuffix === "5120",
    );
    expect(second.key).toBe(`${first.key}-2`);
});

test.each([
    [" icicibank", "ICICI Bank"],
    ["HDFC BANK LTD", "HDFC Bank Ltd"],
    ["STATE  BANK OF INDIA", "State Bank of India"],
    ["CITIBANK", "Citibank"],
    ["IndusInd Bank", "IndusInd Bank"],
    ["XXXXXXXXXX", null],
])("lender name %j is shown as %j", (reportedName, expected) => {
    expect(formatLenderName(reportedName)).toBe(expected);
});
