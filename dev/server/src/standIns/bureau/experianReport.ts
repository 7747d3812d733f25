import { XMLBuilder } from "fast-xml-parser";
import { LOSS_CODES, TYPE_CODES, type Product } from "./fileTemplate";
import type { HolderDetails } from "./records";
import type { RenderedAccount, RenderedFile } from "./renderFile";

const TOO_NEW_SCORE = 3;
const OWNERSHIP_CODES = { sole: 1, joint: 2, guarantor: 7 };
const STATUS_CODES = { active: 11, closed: 13, settled: 32, written_off: 43, overdue: 71 };
const OTHER_ENQUIRY_REASON = 99;
const ENQUIRY_REASONS: Partial<Record<Product, number>> = {
    carLoan: 2,
    twoWheelerLoan: 2,
    creditCard: 7,
    securedCard: 7,
    personalLoan: 13,
};

const xmlBuilder = new XMLBuilder({ suppressEmptyNode: true });

function formatDate(date: string | undefined): string {
    return date?.replaceAll("-", "") ?? "";
}

function getStatusCode({ loss, closedOn, overdueAmount }: RenderedAccount): number {
    if (loss) return STATUS_CODES[loss.status];
    if (closedOn) return STATUS_CODES.closed;
    return overdueAmount > 0 ? STATUS_CODES.overdue : STATUS_CODES.active;
}

function formatAccount(account: RenderedAccount, holder: HolderDetails): object {
    const { loss } = account;
    const [firstName, ...otherNames] = (holder.name ?? "").toUpperCase().split(" ");
    return {
        Subscriber_Name: account.lender,
        Account_Number: account.number,
        Account_Type: TYPE_CODES[account.product],
        Open_Date: formatDate(account.openedOn),
        Credit_Limit_Amount: account.limit ?? "",
        Highest_Credit_or_Original_Loan_Amount: account.highCredit,
        Scheduled_Monthly_Payment_Amount: account.emi ?? "",
        Account_Status: getStatusCode(account),
        Current_Balance: account.balance,
        Amount_Past_Due: account.overdueAmount,
        Date_Reported: formatDate(account.reportedOn),
        Date_Closed: formatDate(account.closedOn),
        Written_off_Settled_Status: loss ? LOSS_CODES[loss.status] : "",
        Settlement_Amount: loss?.status === "settled" ? loss.amount : "",
        Written_Off_Amt_Total: loss?.status === "written_off" ? loss.amount : "",
        Rate_of_Interest: account.loan?.ratePct ?? "",
        AccountHoldertypeCode: OWNERSHIP_CODES[account.ownership ?? "sole"],
        CAIS_Account_History: account.history.map(({ month, daysPastDue }) => ({
            Year: month.slice(0, 4),
            Month: month.slice(5),
            Days_Past_Due: daysPastDue,
            Asset_Classification: "?",
        })),
        CAIS_Holder_Details: {
            Surname_Non_Normalized: otherNames.join(" "),
            First_Name_Non_Normalized: firstName,
            Income_TAX_PAN: holder.pan,
            Date_of_birth: formatDate(holder.dob),
        },
        CAIS_Holder_Phone_Details: { Telephone_Number: holder.phone },
    };
}

/** Returns the `INProfileResponse` document. */
export function formatExperianReport(file: RenderedFile, holder: HolderDetails): string {
    return xmlBuilder.build({
        INProfileResponse: {
            Header: { SystemCode: 0, ReportDate: formatDate(file.reportDate) },
            UserMessage: { UserMessageText: "Normal Response" },
            CAIS_Account: {
                CAIS_Account_DETAILS: file.accounts.map((account) =>
                    formatAccount(account, holder),
                ),
            },
            Match_result: { Exact_match: "Y" },
            CAPS: {
                CAPS_Summary: {
                    CAPSLast180Days: file.enquiries.filter(({ isRecent }) => isRecent).length,
                },
                CAPS_Application_Details: file.enquiries.map((enquiry) => ({
                    Subscriber_Name: enquiry.lender,
                    Date_of_Request: formatDate(enquiry.date),
                    Enquiry_Reason: ENQUIRY_REASONS[enquiry.product] ?? OTHER_ENQUIRY_REASON,
                    Amount_Financed: enquiry.amount,
                })),
            },
            SCORE: { BureauScore: file.score ?? TOO_NEW_SCORE },
        },
    });
}
