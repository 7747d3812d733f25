import type { Instrument, Order } from "@seedhi/core/api/invest";
import { findOrderAmountError } from "@seedhi/core/rules/invest/orderAmount";
import { PAISE_PER_RUPEE } from "@seedhi/core/rules/money";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Card from "../../components/Card";
import DetailPage from "../../components/DetailPage";
import FigureRow from "../../components/FigureRow";
import Sheet from "../../components/Sheet";
import TextField from "../../components/TextField";
import { useAmountInput } from "../payments/useAmountInput";
import { useRunWhenSignedIn } from "../shared/useRunWhenSignedIn";
import InstrumentHeading from "./InstrumentHeading";
import OrderConfirmation from "./OrderConfirmation";
import ReturnsCard from "./ReturnsCard";
import RiskNotice from "./RiskNotice";
import { useInstrumentLabels } from "./useInstrumentLabels";

interface OrderFormProps {
    instrument: Instrument;
    onOrderCreated: (order: Order) => void;
}

export default function OrderForm({ instrument, onOrderCreated }: OrderFormProps) {
    const { t } = useTranslation("invest");
    const runWhenSignedIn = useRunWhenSignedIn();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { kind, minInvest, unitAmount } = instrument;
    const { rate, tenure, payout } = useInstrumentLabels(instrument);
    const { amount, fieldProps, submitAmount } = useAmountInput(minInvest, (typedAmount) =>
        findOrderAmountError(instrument, typedAmount),
    );
    const openSheet = () => runWhenSignedIn(() => setIsSheetOpen(true));

    return (
        <DetailPage
            title={t(`kinds.${kind}.name`)}
            dock={
                <Button
                    label={t("order.action")}
                    requiresNetwork
                    onPress={() => submitAmount(openSheet)}
                />
            }
        >
            <Card isPanel className="gap-5">
                <InstrumentHeading instrument={instrument} />
                <FigureRow figures={[{ ...rate, tone: "positive" }, tenure, payout]} />
                <TextField
                    {...fieldProps}
                    label={t("order.amount")}
                    hint={t(unitAmount > PAISE_PER_RUPEE ? "order.unitHint" : "order.minimumHint", {
                        minInvest,
                        unitAmount,
                    })}
                />
            </Card>
            {amount !== null && <ReturnsCard instrument={instrument} principal={amount} />}
            <RiskNotice kind={kind} />
            <Sheet
                title={t("order.confirmTitle")}
                isOpen={isSheetOpen && amount !== null}
                onClose={() => setIsSheetOpen(false)}
            >
                {amount !== null && (
                    <OrderConfirmation
                        instrument={instrument}
                        amount={amount}
                        onOrderCreated={onOrderCreated}
                    />
                )}
            </Sheet>
        </DetailPage>
    );
}
