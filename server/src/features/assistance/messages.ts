import { randomUUID } from "node:crypto";
import type { Message } from "@seedhi/core/api/assistance";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { staffMembers } from "../staff/tables";
import { assistanceMessages } from "./tables";

interface NewMessage {
    applicationId: string;
    userId: string;
    staffId: string | null;
    body: string;
}

export function decryptMessageBody(
    { cipher }: Context,
    row: typeof assistanceMessages.$inferSelect,
): string {
    return cipher.decrypt(row.encryptedBody, `message:${row.id}`).toString();
}

/** Resolves to the message's id. */
export async function insertMessage(
    { db, cipher, clock }: Context,
    { body, ...message }: NewMessage,
): Promise<string> {
    const id = randomUUID();
    await db.insert(assistanceMessages).values({
        ...message,
        id,
        encryptedBody: cipher.encrypt(body, `message:${id}`),
        isAwaitingReply: message.staffId === null,
        sentAt: clock.now(),
    });
    return id;
}

export async function listMessages(context: Context, applicationId: string): Promise<Message[]> {
    const rows = await context.db
        .select({ message: assistanceMessages, expertName: staffMembers.name })
        .from(assistanceMessages)
        .leftJoin(staffMembers, eq(staffMembers.id, assistanceMessages.staffId))
        .where(eq(assistanceMessages.applicationId, applicationId))
        .orderBy(assistanceMessages.sequence);
    return rows.map(({ message, expertName }) => ({
        id: message.id,
        sender: message.staffId === null ? "user" : "expert",
        expertName,
        body: decryptMessageBody(context, message),
        sentAt: message.sentAt.toISOString(),
    }));
}

/** A thread has waited since its earliest unanswered message. */
export function listWaitingThreads({ db }: Context, maxCount: number) {
    const queuedAt = sql`min(${assistanceMessages.sentAt})`.mapWith(assistanceMessages.sentAt);
    return db
        .select({ applicationId: assistanceMessages.applicationId, queuedAt })
        .from(assistanceMessages)
        .where(eq(assistanceMessages.isAwaitingReply, true))
        .groupBy(assistanceMessages.applicationId)
        .orderBy(queuedAt)
        .limit(maxCount);
}

export async function dequeueMessages({ db }: Context, condition: SQL): Promise<void> {
    await db
        .update(assistanceMessages)
        .set({ isAwaitingReply: false })
        .where(and(condition, eq(assistanceMessages.isAwaitingReply, true)));
}
