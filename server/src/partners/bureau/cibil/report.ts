import type { AdverseStatus, CreditAccount } from "@seedhi/core/api/creditReport";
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
    dateValue,
    defineBlock,
    defineList,
    listPresentValues,
    numberValue,
    requiredDateValue,
    rupeesValue,
    scoreValue,
    textValue,
    validateReply,
} from "../wireValues";

const OWNERSHIP_CODES: CodeTable<CreditAccount["ownership"]> = {
    sole: "01",
    add_on: "02",
    guarantor: "03",
    joint: "04",
};

const tradelinesSchema = defineList({
    creditorName: textValue,
    accountNumber: textValue,
    dateOpened: dateValue,
    dateClosed: dateValue,
    dateReported: dateValue,
    highBalance: rupeesValue,
    currentBalance: rupeesValue,
    writtenOffAmtTotal: rupeesValue,
    writtenOffPrincipal: rupeesValue,
    settlementAmount: rupeesValue,
    AccountDesignator: defineBlock({ symbol: codeValue }),
    AccountCondition: defineList({ abbreviation: textValue, symbol: codeValue }),
    GrantedTrade: defineBlock({
        CreditLimit: rupeesValue,
        amountPastDue: rupeesValue,
        EMIAmount: rupeesValue,
        interestRate: numberValue,
        PayStatusHistory: defineBlock({
            MonthlyPayStatus: defineList({ date: requiredDateValue, status: textValue }),
        }),
    }),
});
type Tradeline = z.output<typeof tradelinesSchema>[number];

const borrowerSchema = defineBlock({
    CreditScore: defineBlock({ riskScore: scoreValue }),
    BorrowerName: defineList({ Name: defineBlock({ Forename: textValue, Surname: textValue }) }),
    Birth: defineList({ date: dateValue }),
    BorrowerTelephone: defineList({ PhoneNumber: defineBlock({ Number: textValue }) }),
    IdentifierPartition: defineList({
        Identifier: defineList({ ID: defineBlock({ IdentifierName: textValue, Id: textValue }) }),
    }),
});

const assetsSchema = z.object({
    Asset: defineBlock({
        SafetyCheckFailure: textValue,
        TrueLinkCreditReport: defineBlock({
            Sources: defineBlock({ Source: defineBlock({ InquiryDate: requiredDateValue }) }),
            Borrower: borrowerSchema,
            TradeLinePartition: defineList({
                accountTypeSymbol: codeValue,
                Tradeline: tradelinesSchema,
            }),
            InquiryPartition: defineList({
                Inquiry: defineList({
                    inquiryDate: requiredDateValue,
                    subscriberName: textValue,
                    inquiryType: codeValue,
                    amount: rupeesValue,
                }),
            }),
        }),
    }),
});

function readAdverseStatuses({ AccountCondition }: Tradeline): AdverseStatus[] {
    return AccountCondition.flatMap(({ abbreviation, symbol }) => {
        if (abbreviation === "creditFacilityStatus") return decodeCode(WRITE_OFF_CODES, symbol);
        return abbreviation === "suitFiledStatus" ? decodeCode(SUIT_CODES, symbol) : [];
    });
}

function readAccount(tradeline: Tradeline, typeCode: string | null): ReportedAccount {
    const trade = tradeline.GrantedTrade;
    return {
        ...decodeAccountType(typeCode),
        lenderName: tradeline.creditorName,
        accountNumber: tradeline.accountNumber,
        ownership: decodeCode(OWNERSHIP_CODES, tradeline.AccountDesignator.symbol)[0] ?? "unknown",
        isOpen: tradeline.dateClosed === null,
        adverseStatuses: readAdverseStatuses(tradeline),
        openedOn: tradeline.dateOpened,
        closedOn: tradeline.dateClosed,
        reportedOn: tradeline.dateReported,
        creditLimit: trade.CreditLimit,
        highCredit: tradeline.highBalance,
        balance: tradeline.currentBalance,
        overdueAmount: trade.amountPastDue,
        emi: trade.EMIAmount,
        interestRatePct: trade.interestRate,
        writtenOffAmount: tradeline.writtenOffAmtTotal || tradeline.writtenOffPrincipal,
        settlementAmount: tradeline.settlementAmount,
        paymentHistory: trade.PayStatusHistory.MonthlyPayStatus.map(({ date, status }) => ({
            month: date.slice(0, 7),
            daysPastDue: /^\d{1,4}$/.test(status ?? "") ? Number(status) : null,
            assetClass: decodeAssetClass(status),
        })),
    };
}

function readHolder(borrower: z.output<typeof borrowerSchema>): FileHolder {
    const identifiers = borrower.IdentifierPartition.flatMap(({ Identifier }) => Identifier);
    return {
        names: borrower.BorrowerName.map(({ Name }) => [Name.Forename, Name.Surname].join(" ")),
        birthDates: listPresentValues(borrower.Birth.map(({ date }) => date)),
        pans: listPresentValues(
            identifiers.filter(({ ID }) => ID.IdentifierName === "TaxId").map(({ ID }) => ID.Id),
        ),
        phones: listPresentValues(
            borrower.BorrowerTelephone.map(({ PhoneNumber }) => PhoneNumber.Number),
        ),
    };
}

/** Reads the `GetCustomerAssetsSuccess` element. */
export function readCibilReport(assets: unknown): { reportDate: string; file: BureauFile | null } {
    const { SafetyCheckFailure, TrueLinkCreditReport: report } = validateReply(
        assetsSchema,
        assets,
    ).Asset;
    if (SafetyCheckFailure === "true")
        throw new PartnerError("CIBIL report has SafetyCheckFailure set");

    const reportDate = report.Sources.Source.InquiryDate;
    const file = buildFile({
        bureau: "cibil",
        reportDate,
        scoreText: report.Borrower.CreditScore.riskScore,
        accounts: report.TradeLinePartition.flatMap(({ accountTypeSymbol, Tradeline }) =>
            Tradeline.map((tradeline) => readAccount(tradeline, accountTypeSymbol)),
        ),
        enquiries: report.InquiryPartition.flatMap(({ Inquiry }) => Inquiry).map((inquiry) => ({
            lenderName: inquiry.subscriberName,
            enquiredOn: inquiry.inquiryDate,
            purpose: decodeAccountType(inquiry.inquiryType).type,
            amount: inquiry.amount,
        })),
        unlistedEnquiryCount: null,
        holder: readHolder(report.Borrower),
    });
    return { reportDate, file };
}
