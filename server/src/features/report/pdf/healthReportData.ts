import type { CreditEnquiry } from "@seedhi/core/api/creditReport";
import type {
    BureauComparison,
    DetailedAccount,
    HealthReport,
    ReportTotals,
} from "@seedhi/core/api/healthReport";
import { describeAccount, describeLender } from "@seedhi/core/locales/describeAccount";
import { describeAccountStatus } from "@seedhi/core/locales/describeAccountStatus";
import { describeDisputeTip } from "@seedhi/core/locales/describeDisputeTip";
import { formatDate, type Translator } from "@seedhi/core/locales/translator";
import { hasStatusDifference } from "@seedhi/core/rules/healthReport/buildHealthReport";
import { formatRupees, type Paise } from "@seedhi/core/rules/money";
import { describeGridLegend, listPaymentYears } from "./paymentGridData";

type Listing = BureauComparison["accounts"][number]["listing"];

function formatOptionalAmount(amount: Paise | null): string | null {
    return amount === null ? null : formatRupees(amount);
}

/** The template omits a null field. */
function describeAccountFields(translator: Translator, account: DetailedAccount) {
    const { group, openedOn, closedOn, reportedOn, interestRatePct } = account;
    const isCard = group === "credit_card" || group === "card_like";
    return {
        balance: formatRupees(account.balance),
        overdueAmount: formatRupees(account.overdueAmount),
        creditLimit: formatOptionalAmount(account.creditLimit),
        [isCard ? "peakBalance" : "loanAmount"]: formatOptionalAmount(account.highCredit),
        emi: formatOptionalAmount(account.emi),
        interestRate: interestRatePct === null ? null : `${interestRatePct}%`,
        writtenOffAmount: formatOptionalAmount(account.writtenOffAmount),
        settlementAmount: formatOptionalAmount(account.settlementAmount),
        ownership: translator.t(`ownerships.${account.ownership}`, { ns: "credit" }),
        openedOn: openedOn && formatDate(translator, openedOn),
        closedOn: closedOn && formatDate(translator, closedOn),
        reportedOn: reportedOn && formatDate(translator, reportedOn),
    };
}

function describeDetailedAccount(translator: Translator, account: DetailedAccount) {
    return {
        title: describeAccount(translator, account),
        status: describeAccountStatus(translator, account.status),
        statusCode: account.status,
        isOverdue: account.overdueAmount > 0,
        fields: describeAccountFields(translator, account),
        paymentYears: listPaymentYears(account),
        tips: account.tips.map((tip) => describeDisputeTip(translator, tip)),
    };
}

function describeEnquiry(translator: Translator, enquiry: CreditEnquiry) {
    return {
        date: formatDate(translator, enquiry.enquiredOn),
        lender: describeLender(translator, enquiry.lenderName),
        purpose: translator.t(`accountTypes.${enquiry.purpose}`, { ns: "credit" }),
        amount: formatOptionalAmount(enquiry.amount),
    };
}

function describeTotals(translator: Translator, totals: ReportTotals) {
    return {
        bureau: translator.t(`bureaus.${totals.bureau}`, { ns: "credit" }),
        fields: {
            score: totals.score?.toString() ?? null,
            reportDate: formatDate(translator, totals.reportDate),
            accountCount: String(totals.accountCount),
            openAccountCount: String(totals.openAccountCount),
            balance: formatRupees(totals.balance),
            overdueAmount: formatRupees(totals.overdueAmount),
            enquiries6m: String(totals.enquiries6m),
        },
    };
}

function describeListing(translator: Translator, listing: Listing): string {
    if (!listing) return translator.t("notReported", { ns: "credit" });
    return `${describeAccountStatus(translator, listing.status)} · ${formatRupees(listing.balance)}`;
}

function describeComparison(translator: Translator, { otherTotals, accounts }: BureauComparison) {
    return {
        otherTotals: describeTotals(translator, otherTotals),
        accounts: accounts.map((account) => ({
            title: describeAccount(translator, account),
            listing: describeListing(translator, account.listing),
            otherListing: describeListing(translator, account.otherListing),
            hasStatusDifference: hasStatusDifference(account),
        })),
    };
}

/** The template data of the sections that only subscribers get. */
export function describeHealthReport(translator: Translator, report: HealthReport) {
    return {
        totals: describeTotals(translator, report.totals),
        gridLegend: describeGridLegend(translator),
        accounts: report.accounts.map((account) => describeDetailedAccount(translator, account)),
        enquiries: report.enquiries.map((enquiry) => describeEnquiry(translator, enquiry)),
        comparison: report.comparison && describeComparison(translator, report.comparison),
    };
}
