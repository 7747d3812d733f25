import type {
    AccountGroup,
    AccountType,
    AdverseStatus,
    PaymentMonth,
} from "@seedhi/core/api/creditReport";

/** Maps each meaning to its space-separated bureau codes. A code may have several meanings. */
export type CodeTable<Meaning extends string> = Partial<Record<Meaning, string>>;

export function decodeCode<Meaning extends string>(
    table: CodeTable<Meaning>,
    code: string | null,
): Meaning[] {
    const meanings = Object.keys(table) as Meaning[];
    return meanings.filter((meaning) => code && table[meaning]?.split(" ").includes(code));
}

const ACCOUNT_GROUP_CODES: CodeTable<AccountGroup> = {
    credit_card: "10 31",
    card_like: "16 35 36 37",
    secured_loan: "01 02 03 04 07 11 13 15 17 23 32 33 34 42 44 46 50 59 70",
    unsecured_loan: "05 06 08 09 12 24 38 39 45 47 61 69 71",
};

const ACCOUNT_TYPE_CODES: CodeTable<AccountType> = {
    credit_card: "10",
    secured_card: "31",
    other_card: "16 35 36 37",
    personal_loan: "05 45 69",
    consumer_loan: "06",
    home_loan: "02 42 44",
    property_loan: "03",
    vehicle_loan: "01 13 17 32 34 46",
    gold_loan: "07 70",
    education_loan: "08 47",
    business_loan: "09 23 24 33 39 50 51 52 53 54 59 61",
    microfinance_loan: "40 41 43",
    overdraft: "12 38 71",
};

const ASSET_CLASS_CODES: CodeTable<NonNullable<PaymentMonth["assetClass"]>> = {
    standard: "STD S",
    special_mention: "SMA M",
    substandard: "SUB B",
    doubtful: "DBT D",
    loss: "LSS L",
};

/** 00 means restructured here. A healthy account has no code. */
export const WRITE_OFF_CODES: CodeTable<AdverseStatus> = {
    restructured: "00 01 10 11 12 14",
    written_off: "02 04 06 08 13",
    settled: "03 04 09 15 16 17",
    sold: "05 07",
};

export const SUIT_CODES: CodeTable<AdverseStatus> = {
    suit_filed: "01 03",
    wilful_default: "02 03",
};

export function decodeAccountType(code: string | null): { type: AccountType; group: AccountGroup } {
    return {
        type: decodeCode(ACCOUNT_TYPE_CODES, code)[0] ?? "other",
        group: decodeCode(ACCOUNT_GROUP_CODES, code)[0] ?? "unclassified",
    };
}

export function decodeAssetClass(code: string | null): PaymentMonth["assetClass"] {
    return decodeCode(ASSET_CLASS_CODES, code)[0] ?? null;
}
