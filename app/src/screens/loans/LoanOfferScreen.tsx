import type { FirmOffer } from "@seedhi/core/api/eligibility";
import type { LoanProduct } from "@seedhi/core/api/loans";
import type { LoanSize } from "@seedhi/core/rules/loans/limits";
import HandCoins from "lucide-react-native/icons/hand-coins";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import DetailPage from "../../components/DetailPage";
import EmptyState from "../../components/EmptyState";
import PendingPage from "../../components/PendingPage";
import type { ScreenProps } from "../../navigation/types";
import { useLoanOfferInputs, useLoanProducts } from "../../queries/loans";
import { useIsSignedIn } from "../../queries/session";
import { TYPICAL_LOAN_SIZES } from "./loanFormSchema";
import LoanOfferPage from "./LoanOfferPage";

function getDefaultSize({ category, terms }: LoanProduct, firmOffer?: FirmOffer | null): LoanSize {
    const typicalSize = TYPICAL_LOAN_SIZES[terms.transferCategory ?? category];
    const amount = Math.min(typicalSize.amount, firmOffer?.amountMax ?? Infinity, terms.maxAmount);
    const tenureMonths = Math.min(typicalSize.tenureMonths, terms.maxTenureMonths);
    return {
        amount: Math.max(amount, terms.minAmount),
        tenureMonths: Math.max(tenureMonths, terms.minTenureMonths),
    };
}

export default function LoanOfferScreen({ route }: ScreenProps<"LoanOffer">) {
    const { t } = useTranslation("loans");
    const { productId, size, currentLoan } = route.params;
    const productsQuery = useLoanProducts();
    const inputsQuery = useLoanOfferInputs(productId);
    // A guest who signs in from here keeps the page, and with it the typed amount and tenure.
    const [wasSignedIn] = useState(useIsSignedIn());
    if (!productsQuery.data) return <PendingPage title={t("offer.title")} query={productsQuery} />;

    const product = productsQuery.data.products.find(({ id }) => id === productId);
    if (!product) {
        return (
            <DetailPage title={t("offer.title")}>
                <EmptyState
                    icon={HandCoins}
                    title={t("offer.unavailableTitle")}
                    message={t("offer.unavailableMessage")}
                />
            </DetailPage>
        );
    }

    const inputs = inputsQuery.data;
    if (wasSignedIn && !inputs)
        return <PendingPage title={product.lender.name} query={inputsQuery} />;
    return (
        <LoanOfferPage
            key={productId}
            product={product}
            initialSize={size ?? getDefaultSize(product, inputs?.firmOffer)}
            inputs={inputs}
            currentLoan={currentLoan}
        />
    );
}
