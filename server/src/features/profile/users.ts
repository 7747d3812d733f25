import { ApiError } from "@seedhi/core/api/errors";
import type { InterfaceLanguage, Profile } from "@seedhi/core/api/profile";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { getOnlyRow } from "../../platform/database";
import { definePreparedQuery } from "../../platform/preparedQuery";
import { users } from "./tables";

type UserRow = typeof users.$inferSelect;

/** Holds the full PAN, which must never appear in an API response or a log. */
export type StoredProfile = Omit<Profile, "maskedPan"> & { pan: string };

export interface User extends Pick<
    UserRow,
    "id" | "phone" | "language" | "createdAt" | "lastActiveAt" | "deletionRequestedAt"
> {
    profile: StoredProfile | null;
}

export function decodeUser({ cipher }: Context, row: UserRow): User {
    const { name, nameOnPan, dob, encryptedPan, pincode, lockedFields, ...account } = row;
    if (name === null || dob === null || encryptedPan === null || pincode === null) {
        return { ...account, profile: null };
    }
    const pan = cipher.decrypt(encryptedPan, `pan:${row.id}`).toString();
    return { ...account, profile: { name, nameOnPan, dob, pan, pincode, lockedFields } };
}

export async function findUserByPhone(context: Context, phone: string): Promise<User | undefined> {
    const [row] = await context.db.select().from(users).where(eq(users.phone, phone));
    return row && decodeUser(context, row);
}

const getUserQuery = definePreparedQuery("user_by_id", (db) =>
    db
        .select()
        .from(users)
        .where(eq(users.id, sql.placeholder("userId"))),
);

export async function getUser(context: Context, userId: string): Promise<User> {
    const [row] = await getUserQuery(context.db).execute({ userId });
    if (!row) throw new ApiError("not_found", { detail: `User ${userId} does not exist` });
    return decodeUser(context, row);
}

/**
 * Reads the user under a row lock, which serializes the transaction with profile edits, consent
 * changes and account deletion.
 */
export async function getUserForUpdate(transaction: Context, userId: string): Promise<User> {
    const rows = await transaction.db
        .select()
        .from(users)
        .where(eq(users.id, userId))
        .for("no key update");
    return decodeUser(transaction, getOnlyRow(rows));
}

/** Like `getUserForUpdate`, and throws `locked` if deletion was requested in the meantime. */
export async function getActiveUserForUpdate(transaction: Context, userId: string): Promise<User> {
    const user = await getUserForUpdate(transaction, userId);
    if (user.deletionRequestedAt) throw new ApiError("locked");
    return user;
}

export function requireProfile(user: User): StoredProfile {
    if (!user.profile) throw new ApiError("profile_required");
    return user.profile;
}

export async function createUser(
    context: Context,
    phone: string,
    language: InterfaceLanguage,
): Promise<User> {
    const now = context.clock.now();
    const rows = await context.db
        .insert(users)
        .values({ phone, language, createdAt: now, lastActiveAt: now })
        .returning();
    return decodeUser(context, getOnlyRow(rows));
}

export async function updateUser(
    { db, cipher }: Context,
    userId: string,
    { pan, ...changes }: Partial<Omit<User, "id" | "profile"> & StoredProfile>,
): Promise<void> {
    const encryptedPan = pan === undefined ? undefined : cipher.encrypt(pan, `pan:${userId}`);
    await db
        .update(users)
        .set({ ...changes, encryptedPan })
        .where(eq(users.id, userId));
}
