import type { CreditAccount, CreditEnquiry } from "../../api/creditReport";

interface Matching<Row> {
    pairs: [left: Row, right: Row][];
    leftOnly: Row[];
    rightOnly: Row[];
}

/** Rows with equal signatures match. A signature that contains null matches nothing. */
type GetSignature<Row> = (row: Row) => (string | number | null)[];

function normalizeLenderName(name: string | null): string | null {
    return name?.toLowerCase().replace(/\b(the|ltd|limited|pvt|private)\b|[\s.,&-]/g, "") ?? null;
}

function getIdentity({ lenderName, numberSuffix, type, openedOn }: CreditAccount): string {
    return [lenderName, numberSuffix, type, openedOn].join("|");
}

function getSanctionedAmount({ creditLimit, highCredit }: CreditAccount): number | null {
    return creditLimit ?? highCredit;
}

/** Strictest first. */
const ACCOUNT_SIGNATURES: GetSignature<CreditAccount>[] = [
    (account) => [getIdentity(account), getSanctionedAmount(account) ?? 0, account.balance],
    (account) => [getIdentity(account), getSanctionedAmount(account)],
    (account) => [getIdentity(account)],
    // The lender was renamed, or the other bureau spells its name differently.
    ({ numberSuffix, openedOn }) => [numberSuffix, openedOn],
    // The card was reissued, or its number is masked.
    ({ lenderName, group, openedOn }) => [normalizeLenderName(lenderName), group, openedOn],
    // The opening date was corrected.
    ({ lenderName, group, numberSuffix }) => [normalizeLenderName(lenderName), group, numberSuffix],
    // Neither the lender nor the number is comparable.
    (account) => [account.type, account.openedOn, getSanctionedAmount(account)],
];

const ENQUIRY_SIGNATURES: GetSignature<CreditEnquiry>[] = [
    ({ lenderName, enquiredOn }) => [normalizeLenderName(lenderName), enquiredOn],
    ({ purpose, enquiredOn }) => [purpose, enquiredOn],
];

function hasKnownDifference(a: string | null, b: string | null): boolean {
    return a !== null && b !== null && a !== b;
}

function hasConflictingIdentity(a: CreditAccount, b: CreditAccount): boolean {
    return (
        hasKnownDifference(a.numberSuffix, b.numberSuffix) &&
        hasKnownDifference(normalizeLenderName(a.lenderName), normalizeLenderName(b.lenderName))
    );
}

/** Ignores `key`, whose suffix depends on the order in which the bureau lists equal rows. */
function compareContent(a: object, b: object): number {
    return JSON.stringify({ ...a, key: null }) < JSON.stringify({ ...b, key: null }) ? -1 : 1;
}

function groupBySignature<Row>(rows: Row[], getSignature: GetSignature<Row>): Map<string, Row[]> {
    const groups = new Map<string, Row[]>();
    for (const row of rows) {
        const parts = getSignature(row);
        if (parts.includes(null)) continue;
        const signature = parts.join("|");
        const group = groups.get(signature);
        if (group) group.push(row);
        else groups.set(signature, [row]);
    }
    return groups;
}

function matchRows<Row extends object>(
    left: Row[],
    right: Row[],
    signatures: GetSignature<Row>[],
    hasConflict: (a: Row, b: Row) => boolean = () => false,
): Matching<Row> {
    const pairs: [Row, Row][] = [];
    const leftOnly = new Set(left);
    const rightOnly = new Set(right);

    for (const getSignature of signatures) {
        const rightGroups = groupBySignature([...rightOnly], getSignature);
        for (const [signature, leftGroup] of groupBySignature([...leftOnly], getSignature)) {
            const rightGroup = rightGroups.get(signature)?.sort(compareContent) ?? [];
            for (const leftRow of leftGroup.sort(compareContent)) {
                const rightRow = rightGroup.find(
                    (row) => rightOnly.has(row) && !hasConflict(leftRow, row),
                );
                if (!rightRow) continue;
                pairs.push([leftRow, rightRow]);
                leftOnly.delete(leftRow);
                rightOnly.delete(rightRow);
            }
        }
    }
    return { pairs, leftOnly: [...leftOnly], rightOnly: [...rightOnly] };
}

/** Pairs the accounts of two reports, from one bureau or two, whatever their order. */
export function matchAccounts(
    left: CreditAccount[],
    right: CreditAccount[],
): Matching<CreditAccount> {
    return matchRows(left, right, ACCOUNT_SIGNATURES, hasConflictingIdentity);
}

export function matchEnquiries(
    left: CreditEnquiry[],
    right: CreditEnquiry[],
): Matching<CreditEnquiry> {
    return matchRows(left, right, ENQUIRY_SIGNATURES);
}
