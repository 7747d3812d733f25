import type { StaffMember } from "@seedhi/core/api/staff";
import { eq, isNotNull } from "drizzle-orm";
import type { Context } from "../../context";
import { getOnlyRow, runInTransaction } from "../../platform/database";
import { hashPassword } from "./password";
import { staffMembers, staffSessions } from "./tables";

export interface StaffLogin extends StaffMember {
    password: string;
    /** Base32. */
    totpSecret: string;
}

export function getTotpSecretScope(email: string): string {
    return `staff-totp:${email}`;
}

/** Creates the member, or re-enables a disabled one with the new credentials. */
export async function addStaffMember(
    { db, clock, cipher }: Context,
    { email, name, password, totpSecret }: StaffLogin,
): Promise<void> {
    const values = {
        name,
        passwordHash: await hashPassword(password),
        encryptedTotpSecret: cipher.encrypt(totpSecret, getTotpSecretScope(email)),
    };
    const { rowCount } = await db
        .insert(staffMembers)
        .values({ ...values, email, createdAt: clock.now() })
        .onConflictDoUpdate({
            target: staffMembers.email,
            set: { ...values, lastTotpCounter: null, disabledAt: null },
            setWhere: isNotNull(staffMembers.disabledAt),
        });
    if (rowCount === 0) {
        throw new Error(`${email} is already enabled. Run disable-staff first to reset the login.`);
    }
}

export function disableStaffMember(context: Context, email: string): Promise<void> {
    return runInTransaction(context, async ({ db, clock }) => {
        const [member] = await db
            .update(staffMembers)
            .set({ disabledAt: clock.now() })
            .where(eq(staffMembers.email, email))
            .returning();
        if (!member) throw new Error(`No staff member has the email address ${email}`);
        await db.delete(staffSessions).where(eq(staffSessions.staffId, member.id));
    });
}

export async function getStaffMember({ db }: Context, staffId: string): Promise<StaffMember> {
    return getOnlyRow(
        await db
            .select({ name: staffMembers.name, email: staffMembers.email })
            .from(staffMembers)
            .where(eq(staffMembers.id, staffId)),
    );
}
