import type { CreditAccount } from "../../api/creditReport";
import type { AccountStatus } from "../../api/disputes";

/** A higher rank is worse for the borrower. */
export const STATUS_RANKS: Record<AccountStatus, number> = {
    closed: 0,
    open: 1,
    restructured: 2,
    settled: 3,
    sold: 4,
    written_off: 5,
    suit_filed: 6,
    wilful_default: 7,
};

export function getAccountStatus({ isOpen, adverseStatuses }: CreditAccount): AccountStatus {
    return adverseStatuses.reduce<AccountStatus>(
        (worst, status) => (STATUS_RANKS[status] > STATUS_RANKS[worst] ? status : worst),
        isOpen ? "open" : "closed",
    );
}
