import type { Device } from "@seedhi/core/api/privacy";
import { and, desc, eq } from "drizzle-orm";
import type { Context } from "../../context";
import type { UserPrincipal } from "../../platform/router";
import { sessions } from "./tables";

export async function listDevices(
    { db }: Context,
    { userId, sessionId }: UserPrincipal,
): Promise<Device[]> {
    const rows = await db
        .select()
        .from(sessions)
        .where(eq(sessions.userId, userId))
        .orderBy(desc(eq(sessions.id, sessionId)), desc(sessions.refreshedAt));
    return rows.map((session) => ({
        id: session.id,
        name: session.deviceName,
        isCurrent: session.id === sessionId,
        signedInAt: session.createdAt.toISOString(),
        lastActiveAt: session.refreshedAt.toISOString(),
    }));
}

/** Does nothing if the session has already ended or does not belong to `userId`. */
export async function endDeviceSession(
    { db }: Context,
    { userId, sessionId }: UserPrincipal,
): Promise<void> {
    await db.delete(sessions).where(and(eq(sessions.userId, userId), eq(sessions.id, sessionId)));
}
