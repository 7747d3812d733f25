import { ApiError } from "@seedhi/core/api/errors";
import type { FastifyRequest } from "fastify";
import type { Context } from "../../context";

export const STAFF_COOKIE_NAME = "seedhi_staff";

export function authenticateStaff(
    _context: Context,
    _request: FastifyRequest,
): Promise<{ staffId: string }> {
    return Promise.reject(new ApiError("unauthenticated"));
}
