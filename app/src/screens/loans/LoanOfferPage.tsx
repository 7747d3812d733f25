import type { EligibilityInputs } from "@seedhi/core/api/eligibility";
import type { LoanProduct } from "@seedhi/core/api/loans";
import type { LoanSize } from "@seedhi/core/rules/loans/limits";
import { buildLoanQuote, evaluateLoan, type CurrentLoan } from "@seedhi/core/rules/loans/quote";
import { formatRupees } from "@seedhi/core/rules/money";
import Receipt from "lucide-react-native/icons/receipt-indian-rupee";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import DetailPage from "../../components/DetailPage";
import Section from "../../components/Section";
import StatTile from "../../components/StatTile";
import TextField from "../../components/TextField";
import { useAppNavigation } from "../../utils/useAppNavigation";
import EligibilityPanel from "../offers/EligibilityPanel";
import { useRunWhenSignedIn } from "../shared/useRunWhenSignedIn";
import LoanBadges from "./LoanBadges";
import LoanFacts from "./LoanFacts";
import QuoteHero from "./QuoteHero";
import TransferSection from "./TransferSection";
import { useLoanSizeInput } from "./useLoanSizeInput";

interface LoanOfferPageProps {
    product: LoanProduct;
    initialSize: LoanSize;
    /** Undefined for a guest. */
    inputs: EligibilityInputs | undefined;
    currentLoan: CurrentLoan | undefined;
}

/** The EMI sits directly above the two fields, so that it stays in view with the keyboard open. */
export default function LoanOfferPage({
    product,
    initialSize,
    inputs,
    currentLoan,
}: LoanOfferPageProps) {
    const { t } = useTranslation(["loans", "offers"]);
    const navigation = useAppNavigation();
    const runWhenSignedIn = useRunWhenSignedIn();
    const { terms, lender } = product;
    const { size, getFieldProps } = useLoanSizeInput(terms, initialSize);
    const evaluation = size && inputs && evaluateLoan(terms, size, inputs);
    const quote = size ? (evaluation?.quote ?? buildLoanQuote(terms, size)) : undefined;
    const isRateEstimated = !quote?.offerId && terms.minRatePct < terms.maxRatePct;

    const openApplication = () => navigation.navigate("Apply", { productId: product.id, ...size });
    const dock = (
        <Button
            label={t("offer.apply")}
            isDisabled={!size}
            requiresNetwork
            onPress={() => runWhenSignedIn(openApplication)}
        />
    );

    return (
        <DetailPage title={lender.name} dock={dock}>
            <QuoteHero productName={product.name} quote={quote} />
            <View className="flex-row gap-3">
                <View className="flex-1">
                    <TextField label={t("facts.amount")} isAmount {...getFieldProps("amount")} />
                </View>
                <View className="flex-1">
                    <TextField
                        label={t("form.tenure")}
                        inputMode="numeric"
                        {...getFieldProps("tenureMonths")}
                    />
                </View>
            </View>
            {quote && (
                <>
                    <View className="flex-row gap-3">
                        <StatTile
                            icon={Wallet}
                            label={t("facts.amountReceived")}
                            value={formatRupees(quote.amountReceived)}
                        />
                        <StatTile
                            icon={Receipt}
                            tone="warning"
                            label={t("offer.totalCost")}
                            value={formatRupees(quote.totalCost)}
                        />
                    </View>
                    <LoanBadges product={product} standing={evaluation?.eligibility} />
                    {currentLoan && <TransferSection currentLoan={currentLoan} quote={quote} />}
                    <Section title={t("offer.keyFacts")}>
                        <Card isPanel className="gap-4">
                            <LoanFacts quote={quote} />
                            {isRateEstimated && (
                                <AppText variant="meta" tone="muted">
                                    {t(
                                        inputs?.applicant.credit?.score
                                            ? "offer.rateFromScore"
                                            : "offer.highestRate",
                                        { min: terms.minRatePct, max: terms.maxRatePct },
                                    )}
                                </AppText>
                            )}
                        </Card>
                    </Section>
                </>
            )}
            {evaluation && (
                <Section title={t("offers:sectionTitle")}>
                    <EligibilityPanel eligibility={evaluation.eligibility} />
                </Section>
            )}
            {lender.grievanceContact !== null && (
                <AppText variant="meta" tone="muted" selectable>
                    {t("offer.grievance", {
                        lender: lender.name,
                        contact: lender.grievanceContact,
                    })}
                </AppText>
            )}
        </DetailPage>
    );
}
