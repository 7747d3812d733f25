import { once } from "node:events";
import { createServer, request as sendRequest } from "node:http";
import type { AddressInfo } from "node:net";
import type { Random } from "../random";
import type { Report } from "../report";

// The app's own request timeout.
const UPSTREAM_TIMEOUT_MS = 15_000;
const DROPPED_RESPONSE_PROBABILITY = 0.03;

/**
 * Starts a round-robin proxy and returns its URL. Any upstream failure resets the client's
 * connection. Until `faultSignal` aborts, it also drops some responses of the API.
 */
export async function startBalancer(
    upstreamPorts: number[],
    { random, report, faultSignal }: { random: Random; report: Report; faultSignal: AbortSignal },
): Promise<string> {
    let requestCount = 0;

    const server = createServer({ keepAliveTimeout: 120_000 }, (request, response) => {
        const resetConnection = () => response.destroy();
        const upstreamRequest = sendRequest({
            host: "127.0.0.1",
            port: upstreamPorts[requestCount++ % upstreamPorts.length],
            method: request.method,
            path: request.url,
            headers: request.headers,
            signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS),
        });
        upstreamRequest.on("error", resetConnection).on("response", (upstreamResponse) => {
            upstreamResponse.on("error", resetConnection);
            if (!faultSignal.aborted && random.drawBoolean(DROPPED_RESPONSE_PROBABILITY)) {
                report.addToFigure("Faults: API responses dropped");
                upstreamResponse.resume();
                resetConnection();
                return;
            }
            response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
            upstreamResponse.pipe(response);
        });
        request.pipe(upstreamRequest);
    });

    await once(server.listen(0, "127.0.0.1"), "listening");
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
