import type { LoanQuote } from "@seedhi/core/api/loans";
import { compareTransfer, type CurrentLoan } from "@seedhi/core/rules/loans/quote";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../components/Card";
import FactList from "../../components/FactList";
import Section from "../../components/Section";
import TransferSaving from "./TransferSaving";

interface TransferSectionProps {
    currentLoan: CurrentLoan;
    quote: LoanQuote;
}

export default function TransferSection({ currentLoan, quote }: TransferSectionProps) {
    const { t } = useTranslation("loans");
    const { currentInterest, saving } = compareTransfer(currentLoan, quote);
    return (
        <Section title={t("transfer.title")}>
            <Card isPanel className="gap-3">
                <FactList
                    facts={[
                        {
                            label: t("transfer.currentInterest"),
                            value: formatRupees(currentInterest),
                        },
                        {
                            label: t("transfer.newInterest"),
                            value: formatRupees(-quote.totalInterest),
                        },
                        {
                            label: t("facts.processingFee"),
                            value: formatRupees(-quote.processingFee),
                        },
                        {
                            label: t("transfer.foreclosureCharge"),
                            value: formatRupees(-currentLoan.foreclosureCharge),
                        },
                    ]}
                />
                <View className="border-t border-line pt-3">
                    <TransferSaving saving={saving} />
                </View>
            </Card>
        </Section>
    );
}
