import type { BillPayment } from "@seedhi/core/api/bills";
import { View } from "react-native";
import Card from "../../components/Card";
import PaymentRow from "./PaymentRow";

interface PaymentsCardProps {
    payments: BillPayment[];
}

export default function PaymentsCard({ payments }: PaymentsCardProps) {
    return (
        <Card>
            <View className="-my-2.5">
                {payments.map((payment) => (
                    <PaymentRow key={payment.id} payment={payment} />
                ))}
            </View>
        </Card>
    );
}
