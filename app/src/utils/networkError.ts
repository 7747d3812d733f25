/** No complete response arrived, so the server may or may not have acted on the request. */
export class NetworkError extends Error {
    readonly code: "unreachable" | "timeout";

    constructor(code: NetworkError["code"]) {
        super(`API request failed: ${code}`);
        this.code = code;
    }
}
