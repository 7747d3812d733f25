import type { ComparedAccount, HealthReport, ReportTotals } from "@seedhi/core/api/healthReport";
import { describeAccount } from "@seedhi/core/locales/describeAccount";
import { describeAccountStatus } from "@seedhi/core/locales/describeAccountStatus";
import { hasStatusDifference } from "@seedhi/core/rules/healthReport/buildHealthReport";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Notice from "../../components/Notice";
import Section from "../../components/Section";
import { useDateFormat } from "../../utils/useDateFormat";
import ComparisonTable from "./ComparisonTable";

export default function BureauComparison({ totals, comparison }: HealthReport) {
    const { t, i18n } = useTranslation("healthReport");
    const { formatDate } = useDateFormat();
    if (!comparison) return <Notice message={t("comparison.singleBureau")} />;

    const bothTotals = [totals, comparison.otherTotals];
    const bureaus = bothTotals.map(({ bureau }) => bureau);

    function buildTotalsRow(
        field: Exclude<keyof ReportTotals, "bureau">,
        format: (totals: ReportTotals) => string | number,
    ) {
        return { label: t(`totals.${field}`), values: bothTotals.map(format).map(String) };
    }

    function describeListing(listing: ComparedAccount["listing"]): string {
        if (!listing) return t("comparison.notListed");
        return `${describeAccountStatus(i18n, listing.status)} · ${formatRupees(listing.balance)}`;
    }

    function renderAccounts(title: string, accounts: ComparedAccount[]) {
        if (accounts.length === 0) return null;
        const rows = accounts.map((account) => ({
            label: describeAccount(i18n, account),
            values: [account.listing, account.otherListing].map(describeListing),
        }));
        return (
            <Section title={title}>
                <ComparisonTable bureaus={bureaus} rows={rows} />
            </Section>
        );
    }

    return (
        <>
            <ComparisonTable
                bureaus={bureaus}
                rows={[
                    buildTotalsRow("score", ({ score }) => score ?? "–"),
                    buildTotalsRow("balance", ({ balance }) => formatRupees(balance)),
                    buildTotalsRow("overdueAmount", ({ overdueAmount }) =>
                        formatRupees(overdueAmount),
                    ),
                    buildTotalsRow("openAccountCount", ({ openAccountCount }) => openAccountCount),
                    buildTotalsRow("accountCount", ({ accountCount }) => accountCount),
                    buildTotalsRow("enquiries6m", ({ enquiries6m }) => enquiries6m),
                    buildTotalsRow("reportDate", ({ reportDate }) => formatDate(reportDate)),
                ]}
            />
            <AppText variant="meta" tone="muted" className="px-1">
                {t("comparison.note")}
            </AppText>
            {renderAccounts(
                t("comparison.different"),
                comparison.accounts.filter(hasStatusDifference),
            )}
            {renderAccounts(
                t("comparison.same"),
                comparison.accounts.filter((account) => !hasStatusDifference(account)),
            )}
        </>
    );
}
