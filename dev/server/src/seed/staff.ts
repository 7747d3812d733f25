import { addStaffMember } from "@seedhi/server/features/staff/members";
import { staffLogins } from "../staffLogins";
import type { SeedStep } from "./seedStep";

export const seedStaff: SeedStep = async (context) => {
    for (const login of Object.values(staffLogins)) await addStaffMember(context, login);
};
