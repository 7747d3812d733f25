import type { AccountType, AdverseStatus, CreditAccount } from "@seedhi/core/api/creditReport";
import { decodeXML } from "entities";
import { XMLParser } from "fast-xml-parser";
import * as z from "zod";
import { PartnerError } from "../../../platform/partnerHttp";
import { buildFile, type ReportedAccount } from "../buildFile";
import type { BureauFile, FileHolder } from "../bureauClient";
import {
    decodeAccountType,
    decodeAssetClass,
    decodeCode,
    SUIT_CODES,
    WRITE_OFF_CODES,
    type CodeTable,
} from "../codes";
import {
    codeValue,
    countValue,
    dateValue,
    defineBlock,
    defineList,
    listPresentValues,
    numberValue,
    requiredDateValue,
    requiredTextValue,
    rupeesValue,
    scoreValue,
    textValue,
    validateReply,
} from "../wireValues";

const NO_RECORD_PATTERN = /SYS10000[45]/;
const CLOSED_STATUS_PATTERN = /^1[2-7]$/;

const OWNERSHIP_CODES: CodeTable<CreditAccount["ownership"]> = {
    sole: "01",
    joint: "02",
    add_on: "03",
    guarantor: "07",
};

const ACCOUNT_STATUS_CODES: CodeTable<AdverseStatus> = {
    restructured: "30 31 41 42 130 131",
    settled: "32 33 44 45",
    written_off: "33 43 45 97",
    suit_filed: "53 54 55 56 57 58 59 60 61 62 63 93 97",
    wilful_default: "89 93 97",
};

const ENQUIRY_REASON_CODES: CodeTable<AccountType> = {
    vehicle_loan: "02",
    credit_card: "07",
    personal_loan: "13",
    property_loan: "14",
};

const accountsSchema = defineList({
    Subscriber_Name: textValue,
    Account_Number: textValue,
    Account_Type: codeValue,
    Account_Status: codeValue,
    AccountHoldertypeCode: codeValue,
    Open_Date: dateValue,
    Date_Closed: dateValue,
    Date_Reported: dateValue,
    Credit_Limit_Amount: rupeesValue,
    Highest_Credit_or_Original_Loan_Amount: rupeesValue,
    Current_Balance: rupeesValue,
    Amount_Past_Due: rupeesValue,
    Scheduled_Monthly_Payment_Amount: rupeesValue,
    Rate_of_Interest: numberValue,
    Written_off_Settled_Status: codeValue,
    Written_Off_Amt_Total: rupeesValue,
    Settlement_Amount: rupeesValue,
    SuitFiled_WilfulDefault: codeValue,
    SuitFiled_WillfulDefault: codeValue,
    CAIS_Account_History: defineList({
        Year: textValue.pipe(z.string().regex(/^\d{4}$/)),
        Month: codeValue.pipe(z.string().regex(/^(0[1-9]|1[0-2])$/)),
        Days_Past_Due: countValue,
        Asset_Classification: textValue,
    }),
    CAIS_Holder_Details: defineList({
        First_Name_Non_Normalized: textValue,
        Middle_Name_1_Non_Normalized: textValue,
        Surname_Non_Normalized: textValue,
        Income_TAX_PAN: textValue,
        Date_of_birth: dateValue,
    }),
    CAIS_Holder_ID_Details: defineList({ Income_TAX_PAN: textValue }),
    CAIS_Holder_Phone_Details: defineList({
        Telephone_Number: textValue,
        Mobile_Telephone_Number: textValue,
    }),
});
type ExperianAccount = z.output<typeof accountsSchema>[number];

const documentSchema = z.object({
    INProfileResponse: z.object({
        Header: defineBlock({ SystemCode: requiredTextValue, ReportDate: requiredDateValue }),
        UserMessage: defineBlock({ UserMessageText: requiredTextValue }),
        SCORE: defineBlock({ BureauScore: scoreValue, FCIREXScore: scoreValue }),
        CAIS_Account: defineBlock({ CAIS_Account_DETAILS: accountsSchema }),
        CAPS: defineBlock({
            CAPS_Summary: defineBlock({ CAPSLast180Days: countValue }),
            CAPS_Application_Details: defineList({
                Date_of_Request: requiredDateValue,
                Subscriber_Name: textValue,
                Enquiry_Reason: codeValue,
                Amount_Financed: rupeesValue,
            }),
        }),
    }),
});

// Only XML's predefined entities are decoded. Those that a DOCTYPE declares are never expanded.
const xmlParser = new XMLParser({
    parseTagValue: false,
    processEntities: false,
    tagValueProcessor: (_tagName, value) => decodeXML(value),
});

function parseXml(xml: string): unknown {
    try {
        // Without validation, the parser accepts a truncated document.
        return xmlParser.parse(xml.trim(), true);
    } catch {
        throw new PartnerError("Experian report is truncated or not well-formed XML");
    }
}

function readAccount(account: ExperianAccount): ReportedAccount {
    return {
        ...decodeAccountType(account.Account_Type),
        lenderName: account.Subscriber_Name,
        accountNumber: account.Account_Number,
        ownership: decodeCode(OWNERSHIP_CODES, account.AccountHoldertypeCode)[0] ?? "unknown",
        isOpen:
            account.Date_Closed === null &&
            !CLOSED_STATUS_PATTERN.test(account.Account_Status ?? ""),
        adverseStatuses: [
            ...decodeCode(ACCOUNT_STATUS_CODES, account.Account_Status),
            ...decodeCode(WRITE_OFF_CODES, account.Written_off_Settled_Status),
            ...decodeCode(
                SUIT_CODES,
                account.SuitFiled_WilfulDefault ?? account.SuitFiled_WillfulDefault,
            ),
        ],
        openedOn: account.Open_Date,
        closedOn: account.Date_Closed,
        reportedOn: account.Date_Reported,
        creditLimit: account.Credit_Limit_Amount,
        highCredit: account.Highest_Credit_or_Original_Loan_Amount,
        balance: account.Current_Balance,
        overdueAmount: account.Amount_Past_Due,
        emi: account.Scheduled_Monthly_Payment_Amount,
        interestRatePct: account.Rate_of_Interest,
        writtenOffAmount: account.Written_Off_Amt_Total,
        settlementAmount: account.Settlement_Amount,
        // Payment_History_Profile is not read: it hides delays of under 30 days.
        paymentHistory: account.CAIS_Account_History.map((row) => ({
            month: `${row.Year}-${row.Month}`,
            daysPastDue: row.Days_Past_Due,
            assetClass: decodeAssetClass(row.Asset_Classification),
        })),
    };
}

/** The applicant block is not read, because it echoes the request. */
function readHolder(accounts: ExperianAccount[]): FileHolder {
    const holders = accounts.flatMap((account) => account.CAIS_Holder_Details);
    const identifiers = accounts.flatMap((account) => account.CAIS_Holder_ID_Details);
    const phones = accounts.flatMap((account) => account.CAIS_Holder_Phone_Details);
    return {
        names: holders.map((holder) =>
            [
                holder.First_Name_Non_Normalized,
                holder.Middle_Name_1_Non_Normalized,
                holder.Surname_Non_Normalized,
            ].join(" "),
        ),
        birthDates: listPresentValues(holders.map((holder) => holder.Date_of_birth)),
        pans: listPresentValues([...holders, ...identifiers].map((row) => row.Income_TAX_PAN)),
        phones: listPresentValues(
            phones.flatMap((row) => [row.Telephone_Number, row.Mobile_Telephone_Number]),
        ),
    };
}

/** Reads an `INProfileResponse` document. */
export function readExperianReport(xml: string): { reportDate: string; file: BureauFile | null } {
    const { Header, UserMessage, SCORE, CAIS_Account, CAPS } = validateReply(
        documentSchema,
        parseXml(xml),
    ).INProfileResponse;
    const reportDate = Header.ReportDate;
    const message = UserMessage.UserMessageText;
    if (NO_RECORD_PATTERN.test(message)) return { reportDate, file: null };
    if (Header.SystemCode !== "0" || !/^normal response$/i.test(message)) {
        throw new PartnerError(
            `Experian report has SystemCode ${Header.SystemCode} and UserMessageText: ${message}`,
        );
    }

    const enquiries = CAPS.CAPS_Application_Details.map((enquiry) => ({
        lenderName: enquiry.Subscriber_Name,
        enquiredOn: enquiry.Date_of_Request,
        purpose: decodeCode(ENQUIRY_REASON_CODES, enquiry.Enquiry_Reason)[0] ?? "other",
        amount: enquiry.Amount_Financed,
    }));
    const file = buildFile({
        bureau: "experian",
        reportDate,
        scoreText: [SCORE.BureauScore, SCORE.FCIREXScore].find(Boolean) ?? SCORE.BureauScore,
        accounts: CAIS_Account.CAIS_Account_DETAILS.map(readAccount),
        enquiries,
        unlistedEnquiryCount: enquiries.length === 0 ? CAPS.CAPS_Summary.CAPSLast180Days : null,
        holder: readHolder(CAIS_Account.CAIS_Account_DETAILS),
    });
    return { reportDate, file };
}
