import type { CalendarDate } from "../calendar";

/** Returns the account that was opened first, among those that report an opening date. */
export function findOldest<Account extends { openedOn: CalendarDate | null }>(
    accounts: Account[],
): (Account & { openedOn: CalendarDate }) | undefined {
    const datedAccounts = accounts.filter(
        (account): account is Account & { openedOn: CalendarDate } => account.openedOn !== null,
    );
    if (datedAccounts.length === 0) return undefined;
    return datedAccounts.reduce((oldest, account) =>
        account.openedOn < oldest.openedOn ? account : oldest,
    );
}
