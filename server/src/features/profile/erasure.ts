import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { users } from "./tables";

/** Every other column of `users` is personal, so a new column fails to compile until it is listed. */
type RetainedColumn = "id" | "createdAt" | "lastActiveAt" | "deletionRequestedAt";

const REDACTED_VALUES: Omit<typeof users.$inferSelect, RetainedColumn> = {
    phone: null,
    name: null,
    nameOnPan: null,
    dob: null,
    encryptedPan: null,
    pincode: null,
    lockedFields: [],
    language: "en",
};

/** Frees the phone number and leaves the row for kept records to reference. */
export async function redactUser({ db }: Context, userId: string): Promise<void> {
    await db.update(users).set(REDACTED_VALUES).where(eq(users.id, userId));
}

export async function deleteUser({ db }: Context, userId: string): Promise<void> {
    await db.delete(users).where(eq(users.id, userId));
}
