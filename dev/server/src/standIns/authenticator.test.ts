import { signInStaffEndpoint } from "@seedhi/core/api/staff";
import { expect, test } from "vitest";
import { seedStaff } from "../seed/staff";
import { startTestServer } from "../testing/testServer";

const server = await startTestServer();

test("the credentials on the staff logins page sign in to a seeded database", async () => {
    await seedStaff(server.context, server.standInUrl);
    const { body: html } = await server.standIns.inject("/staff-logins");
    const [email, password, code] = [...html.matchAll(/<td>(.*?)<\/td>/g)].map(([, text]) => text);
    const member = await server.callAsGuest(signInStaffEndpoint, {
        body: { email, password, code },
    });
    expect(member.email).toBe("expert@seedhi.example");
});
