import {
    createOrderEndpoint,
    getOrderEndpoint,
    listHoldingsEndpoint,
    listInstrumentsEndpoint,
    type Order,
} from "@seedhi/core/api/invest";
import { useApiMutation, useApiQuery } from "./api";
import { getChargePollInterval } from "./payments";
import { useInvalidateOnChange } from "./useInvalidateOnChange";

function getPollInterval(orders: Order[]): number | false {
    const unsettledOrders = orders.filter(
        ({ status, charge }) =>
            status === "awaiting_payment" ||
            status === "pending" ||
            charge.status === "refund_pending",
    );
    return getChargePollInterval(unsettledOrders.map(({ charge }) => charge));
}

function listAllOrders(lists: { holdings: Order[]; otherOrders: Order[] } | undefined): Order[] {
    return lists ? [...lists.holdings, ...lists.otherOrders] : [];
}

export function useInstruments() {
    return useApiQuery(listInstrumentsEndpoint);
}

export function useCreateOrder(onSuccess: (order: Order) => void) {
    return useApiMutation(createOrderEndpoint, {
        invalidates: [listHoldingsEndpoint, listInstrumentsEndpoint],
        onSuccess,
    });
}

export function useHoldings() {
    return useApiQuery(listHoldingsEndpoint, {
        isCachedOffline: true,
        refetchInterval: ({ state }) => getPollInterval(listAllOrders(state.data)),
    });
}

/** Falls back to the holdings list, which is cached offline. */
export function useOrder(orderId: string) {
    const listedOrder = listAllOrders(useHoldings().data).find(({ id }) => id === orderId);
    const { data, error, refetch } = useApiQuery(getOrderEndpoint, {
        params: { id: orderId },
        staleTime: 0,
        refetchInterval: ({ state }) => getPollInterval(state.data ? [state.data] : []),
    });
    useInvalidateOnChange(data?.status, [listHoldingsEndpoint]);
    return { data: data ?? listedOrder, error, refetch };
}
