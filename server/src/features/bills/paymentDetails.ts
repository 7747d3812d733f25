import type { Context } from "../../context";
import type { BillerAccount } from "../../partners/bills";
import type { BillPaymentRow } from "./tables";

export interface PaymentDetails extends BillerAccount {
    billNumber: string | null;
    planId: string | null;
}

export function encryptPaymentDetails(
    { cipher }: Context,
    userId: string,
    details: PaymentDetails,
): Buffer {
    return cipher.encrypt(JSON.stringify(details), `bill-payment:${userId}`);
}

/** Returns null once the account's purge has erased the details. */
export function decryptPaymentDetails(
    { cipher }: Context,
    { userId, encryptedDetails }: BillPaymentRow,
): PaymentDetails | null {
    if (encryptedDetails === null) return null;
    return JSON.parse(
        cipher.decrypt(encryptedDetails, `bill-payment:${userId}`).toString(),
    ) as PaymentDetails;
}
