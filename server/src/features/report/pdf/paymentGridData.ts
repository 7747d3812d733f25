import type { CreditAccount } from "@seedhi/core/api/creditReport";
import { formatMonthName, type Translator } from "@seedhi/core/locales/translator";
import { buildPaymentGrid, type PaymentCell } from "@seedhi/core/rules/healthReport/paymentGrid";

const MONTH_NUMBERS = ["01", "02", "03", "04", "05", "06", "07", "08", "09", "10", "11", "12"];

/** The abbreviations that bureaus print. */
const ASSET_CLASS_CODES = {
    standard: "STD",
    special_mention: "SMA",
    substandard: "SUB",
    doubtful: "DBT",
    loss: "LSS",
} as const;

type AssetClass = keyof typeof ASSET_CLASS_CODES;

function formatCell({ daysPastDue, assetClass }: PaymentCell): string {
    if (daysPastDue) return String(daysPastDue);
    if (assetClass) return ASSET_CLASS_CODES[assetClass];
    return daysPastDue === 0 ? "0" : "–";
}

/** One row for each year with a reported month, newest first. A cell outside the grid is null. */
export function listPaymentYears(account: CreditAccount) {
    const cells = buildPaymentGrid(account);
    const cellsByMonth = new Map(cells.map((cell) => [cell.month, cell]));
    const reportedCells = cells.filter(({ grade }) => grade !== "unreported");
    const years = new Set(reportedCells.map(({ month }) => month.slice(0, 4)));

    return [...years].reverse().map((year) => ({
        year,
        cells: MONTH_NUMBERS.map((monthNumber) => {
            const cell = cellsByMonth.get(`${year}-${monthNumber}`);
            return cell ? { text: formatCell(cell), grade: cell.grade } : null;
        }),
    }));
}

/** The column headings and abbreviations that every account's grid shares. */
export function describeGridLegend(translator: Translator) {
    return {
        monthNames: MONTH_NUMBERS.map((monthNumber) =>
            formatMonthName(translator, `2000-${monthNumber}`),
        ),
        assetClasses: Object.entries(ASSET_CLASS_CODES).map(([assetClass, code]) => ({
            code,
            name: translator.t(`assetClasses.${assetClass as AssetClass}`, { ns: "credit" }),
        })),
    };
}
