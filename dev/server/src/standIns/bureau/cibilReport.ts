import { LOSS_CODES, TYPE_CODES } from "./fileTemplate";
import type { HolderDetails } from "./records";
import type { RenderedAccount, RenderedFile } from "./renderFile";

const UNREPORTED = -1;
const TOO_NEW_SCORE = 1;
const OWNERSHIP_CODES = { sole: "1", guarantor: "3", joint: "4" };

function formatDate(date: string | undefined): string | undefined {
    return date && `${date}+05:30`;
}

function formatNumber(value: number | undefined): string {
    return String(value ?? UNREPORTED);
}

/** CIBIL sends a list of one as an object, and omits an empty list. */
function collapseList<Item>(items: Item[]): Item[] | Item | undefined {
    return items.length > 1 ? items : items[0];
}

function formatTradeline(account: RenderedAccount): object {
    const { loss } = account;
    return {
        creditorName: account.lender,
        accountNumber: account.number,
        dateOpened: formatDate(account.openedOn),
        dateClosed: formatDate(account.closedOn),
        dateReported: formatDate(account.reportedOn),
        highBalance: formatNumber(account.highCredit),
        currentBalance: formatNumber(account.balance),
        writtenOffAmtTotal: formatNumber(loss?.status === "written_off" ? loss.amount : undefined),
        settlementAmount: formatNumber(loss?.status === "settled" ? loss.amount : undefined),
        AccountDesignator: { symbol: OWNERSHIP_CODES[account.ownership ?? "sole"] },
        AccountCondition: loss
            ? { abbreviation: "creditFacilityStatus", symbol: LOSS_CODES[loss.status] }
            : { abbreviation: "", symbol: "" },
        GrantedTrade: {
            CreditLimit: formatNumber(account.limit),
            amountPastDue: formatNumber(account.overdueAmount),
            EMIAmount: formatNumber(account.emi),
            interestRate: (account.loan?.ratePct ?? UNREPORTED).toFixed(2),
            PayStatusHistory: {
                MonthlyPayStatus: collapseList(
                    account.history.map(({ month, daysPastDue }) => ({
                        date: formatDate(`${month}-01`),
                        status: String(daysPastDue),
                    })),
                ),
            },
        },
    };
}

/** Returns the `GetCustomerAssetsSuccess` element. */
export function formatCibilReport(file: RenderedFile, holder: HolderDetails): object {
    return {
        Asset: {
            Type: "SingleCreditReport",
            SafetyCheckFailure: false,
            TrueLinkCreditReport: {
                Sources: { Source: { InquiryDate: `${file.reportDate}T00:10:00.000+05:30` } },
                Borrower: {
                    CreditScore: { riskScore: String(file.score ?? TOO_NEW_SCORE) },
                    BorrowerName: { Name: { Forename: holder.name?.toUpperCase() } },
                    Birth: { date: formatDate(holder.dob) },
                    IdentifierPartition: {
                        Identifier: { ID: { IdentifierName: "TaxId", Id: holder.pan } },
                    },
                    BorrowerTelephone: {
                        PhoneNumber: { Number: holder.phone },
                        PhoneType: { symbol: "01" },
                    },
                },
                TradeLinePartition: collapseList(
                    file.accounts.map((account) => ({
                        accountTypeSymbol: TYPE_CODES[account.product],
                        Tradeline: formatTradeline(account),
                    })),
                ),
                InquiryPartition: collapseList(
                    file.enquiries.map(({ lender, product, amount, date }) => ({
                        Inquiry: {
                            subscriberName: lender,
                            inquiryType: TYPE_CODES[product],
                            amount: formatNumber(amount),
                            inquiryDate: formatDate(date),
                        },
                    })),
                ),
            },
        },
    };
}
