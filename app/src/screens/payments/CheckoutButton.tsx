import { isChargeOpen, type Charge } from "@seedhi/core/api/payments";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import { useCheckout } from "../../queries/payments";

interface CheckoutButtonProps {
    charge: Charge;
}

/** Reopens the payment page of an open charge. It renders nothing for any other charge. */
export default function CheckoutButton({ charge }: CheckoutButtonProps) {
    const { t } = useTranslation("payments");
    const checkout = useCheckout();
    if (!isChargeOpen(charge)) return null;

    return (
        <>
            <ErrorNotice error={checkout.error} />
            <Button
                label={t("openCheckout")}
                icon={ExternalLink}
                requiresNetwork
                isLoading={checkout.isPending}
                onPress={() => checkout.mutate(charge)}
            />
        </>
    );
}
