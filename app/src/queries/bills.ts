import {
    fetchBillEndpoint,
    getBillerEndpoint,
    getPaymentEndpoint,
    listBillersEndpoint,
    listPaymentsEndpoint,
    payBillEndpoint,
    searchBillersEndpoint,
    type BillCategory,
    type BillFetchResult,
    type BillPayment,
} from "@seedhi/core/api/bills";
import { getRewardBalanceEndpoint, listRewardEntriesEndpoint } from "@seedhi/core/api/rewards";
import { HOUR_MS } from "@seedhi/core/rules/calendar";
import { keepPreviousData } from "@tanstack/react-query";
import { useApiMutation, useApiQuery } from "./api";
import { usePagedQuery } from "./pagedQuery";
import { getChargePollInterval } from "./payments";
import { useRuntime } from "./runtime";
import { useInvalidateOnChange } from "./useInvalidateOnChange";

const REWARD_ENDPOINTS = [getRewardBalanceEndpoint, listRewardEntriesEndpoint];
const PAYMENT_LIST_ENDPOINTS = [listPaymentsEndpoint, ...REWARD_ENDPOINTS];

export function isPaymentUnsettled({ status, charge }: BillPayment): boolean {
    return status === "initiated" || status === "pending" || charge.status === "refund_pending";
}

function getPollInterval(payments: BillPayment[]): number | false {
    return getChargePollInterval(payments.filter(isPaymentUnsettled).map(({ charge }) => charge));
}

export function useBillers(category: BillCategory) {
    return useApiQuery(listBillersEndpoint, { query: { category }, staleTime: HOUR_MS });
}

export function useBillerSearch(text: string) {
    return useApiQuery(searchBillersEndpoint, {
        query: { text },
        placeholderData: keepPreviousData,
    });
}

export function useBiller(billerId: string) {
    return useApiQuery(getBillerEndpoint, { params: { id: billerId } });
}

export function useFetchBill(onSuccess: (result: BillFetchResult) => void) {
    return useApiMutation(fetchBillEndpoint, { onSuccess });
}

export function usePayBill(onSuccess: (payment: BillPayment) => void) {
    return useApiMutation(payBillEndpoint, { invalidates: PAYMENT_LIST_ENDPOINTS, onSuccess });
}

export function usePayment(paymentId: string) {
    const paymentQuery = useApiQuery(getPaymentEndpoint, {
        params: { id: paymentId },
        staleTime: 0,
        refetchInterval: ({ state }) => getPollInterval(state.data ? [state.data] : []),
    });
    useInvalidateOnChange(paymentQuery.data?.status, PAYMENT_LIST_ENDPOINTS);
    return paymentQuery;
}

export function usePaymentHistory() {
    const { api } = useRuntime();
    const historyQuery = usePagedQuery(
        listPaymentsEndpoint,
        (query) => api.callEndpoint(listPaymentsEndpoint, { query }),
        getPollInterval,
    );
    useInvalidateOnChange(
        historyQuery.data?.map(({ id, status }) => id + status).join(),
        REWARD_ENDPOINTS,
    );
    return historyQuery;
}
