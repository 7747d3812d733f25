import { getHealthEndpoint } from "@seedhi/core/api/health";
import { encodeRequest, type HttpRequest } from "@seedhi/core/api/wire";
import { onlineManager } from "@tanstack/react-query";
import { NetworkError } from "../utils/networkError";
import type { DeviceServices } from "./device";

const REQUEST_TIMEOUT_MS = 15_000;
const PROBE_INTERVAL_MS = 5000;

export interface TransportRequest extends Omit<HttpRequest, "body"> {
    body?: RequestInit["body"];
    timeoutMs?: number;
}

interface TransportResponse {
    status: number;
    body: unknown;
}

async function fetchJson(
    { fetchFromApi }: DeviceServices,
    { url, timeoutMs = REQUEST_TIMEOUT_MS, ...init }: TransportRequest,
): Promise<TransportResponse> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
        const response = await fetchFromApi(url, { ...init, signal: controller.signal });
        // A body that is not JSON comes from a proxy or a captive portal, not from the API.
        return { status: response.status, body: await response.json() };
    } catch {
        throw new NetworkError(controller.signal.aborted ? "timeout" : "unreachable");
    } finally {
        clearTimeout(timer);
    }
}

/** Sends requests, and keeps `onlineManager` equal to whether the API can be reached. */
export function createTransport(services: DeviceServices) {
    let probeTimer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    function setReachable(isReachable: boolean): void {
        clearTimeout(probeTimer);
        if (isStopped) return;
        onlineManager.setOnline(isReachable);
        if (!isReachable) probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    }

    function probeServer(): void {
        fetchJson(services, {
            ...encodeRequest(getHealthEndpoint),
            timeoutMs: PROBE_INTERVAL_MS,
        }).then(
            () => setReachable(true),
            () => setReachable(false),
        );
    }

    const unsubscribe = services.subscribeToNetwork((isConnected) =>
        isConnected ? probeServer() : setReachable(false),
    );

    return {
        sendRequest: async (request: TransportRequest): Promise<TransportResponse> => {
            try {
                const response = await fetchJson(services, request);
                setReachable(true);
                return response;
            } catch (error) {
                // One slow request does not prove that the server is unreachable.
                if (error instanceof NetworkError && error.code === "timeout") probeServer();
                else setReachable(false);
                throw error;
            }
        },
        stopTransport: (): void => {
            isStopped = true;
            clearTimeout(probeTimer);
            unsubscribe();
        },
    };
}

export type Transport = ReturnType<typeof createTransport>;
