import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply, FastifyRequest } from "fastify";

export const compressText: (text: string) => Promise<Buffer> = promisify(gzip);

/**
 * Sets the response headers and returns the body for `json`, gzipped if the client accepts it.
 * Pass `gzippedJson` to reuse an earlier result of `compressText`.
 */
export async function sendCompressedJson(
    request: FastifyRequest,
    reply: FastifyReply,
    json: string,
    gzippedJson?: Buffer,
): Promise<Buffer> {
    const varyHeaders = [reply.getHeader("vary") ?? [], "Accept-Encoding"].flat();
    reply.type("application/json; charset=utf-8").header("vary", varyHeaders.join(", "));
    if (!negotiate(request.headers["accept-encoding"] ?? "", ["gzip"])) return Buffer.from(json);

    const body = gzippedJson ?? (await compressText(json));
    reply.header("content-encoding", "gzip");
    return body;
}
