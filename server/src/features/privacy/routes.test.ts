import {
    exportDataEndpoint,
    getLegalInfoEndpoint,
    listDevicesEndpoint,
    listDisclosuresEndpoint,
    saveLanguageEndpoint,
    signOutAllDevicesEndpoint,
    signOutDeviceEndpoint,
} from "@seedhi/core/api/privacy";
import { getAccountEndpoint } from "@seedhi/core/api/profile";
import { DAY_MS, MINUTE_MS } from "@seedhi/core/rules/calendar";
import { declareIncome } from "@seedhi/dev-server/testing/applicantFixtures";
import {
    addApplicationActions,
    createPartnerCard,
} from "@seedhi/dev-server/testing/applicationDriver";
import { createUserWithFile } from "@seedhi/dev-server/testing/scoreDriver";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { describe, expect, test } from "vitest";

const server = await startTestServer({ GRIEVANCE_OFFICER_NAME: "Asha Menon" });

async function signInOnTwoDevices() {
    const first = await server.createUser();
    server.clock.advanceTime(MINUTE_MS);
    return { first, second: await server.signIn(first.phone) };
}

test("a guest reads the configured grievance contact", async () => {
    const { grievanceOfficer } = await server.callAsGuest(getLegalInfoEndpoint);
    expect(grievanceOfficer.name).toBe("Asha Menon");
});

test("the saved language is returned with the account", async () => {
    const { call } = await server.createUser();
    await call(saveLanguageEndpoint, { body: { language: "hi" } });
    expect((await call(getAccountEndpoint)).language).toBe("hi");
});

describe("devices", () => {
    test("the caller's device precedes one that was used more recently", async () => {
        const { first } = await signInOnTwoDevices();
        const { devices } = await first.call(listDevicesEndpoint);
        expect(devices.map(({ isCurrent }) => isCurrent)).toEqual([true, false]);
    });

    test("signing out one device ends only that session", async () => {
        const { first, second } = await signInOnTwoDevices();
        const { devices } = await first.call(listDevicesEndpoint);
        await first.call(signOutDeviceEndpoint, { params: { id: devices[1].id } });

        await expect(second.call(getAccountEndpoint)).rejects.toMatchObject({
            code: "session_ended",
        });
        expect((await first.call(listDevicesEndpoint)).devices).toHaveLength(1);
    });

    test("a user cannot sign out another user's device", async () => {
        const owner = await server.createUser();
        const otherUser = await server.createUser();
        const { devices } = await owner.call(listDevicesEndpoint);
        await otherUser.call(signOutDeviceEndpoint, { params: { id: devices[0].id } });
        expect(await owner.call(listDevicesEndpoint)).toEqual({ devices });
    });

    test("signing out all devices ends every session", async () => {
        const { first, second } = await signInOnTwoDevices();
        await first.call(signOutAllDevicesEndpoint);
        for (const { call } of [first, second]) {
            await expect(call(getAccountEndpoint)).rejects.toMatchObject({ code: "session_ended" });
        }
    });
});

test("every bureau pull is a disclosure, newest first", async () => {
    const { call } = await createUserWithFile(server, "typical");
    server.clock.advanceTime(30 * DAY_MS);
    await server.runScheduledJob("score-refresh");
    await server.runQueuedJobs();

    expect((await call(listDisclosuresEndpoint)).disclosures).toMatchObject([
        { bureau: "cibil", isScheduled: true, disclosedAt: server.clock.now().toISOString() },
        { bureau: "experian", isScheduled: true },
        { bureau: "cibil", isScheduled: false },
        { bureau: "experian", isScheduled: false },
    ]);
});

test("a sharing with a lender precedes the earlier bureau pulls", async () => {
    const user = addApplicationActions(server.apiUrl, await createUserWithFile(server, "typical"));
    server.clock.advanceTime(MINUTE_MS);
    await declareIncome(user);
    await user.submitApplication(await createPartnerCard(server, { id: "nilgiri-card" }));
    await server.runQueuedJobs();

    expect((await user.call(listDisclosuresEndpoint)).disclosures).toMatchObject([
        { lenderName: "Nilgiri Bank", sharedFields: expect.arrayContaining(["pan"]) },
        { bureau: "cibil" },
        { bureau: "experian" },
    ]);
});

describe("data export", () => {
    test("it holds the decrypted profile and reports", async () => {
        const { call, phone, profile } = await createUserWithFile(server, "typical");
        const { records } = await call(exportDataEndpoint);
        expect(records.users).toMatchObject([{ phone, profile: { pan: profile.pan } }]);
        expect(records.score_snapshots[0].report.accounts.length).toBeGreaterThan(0);
    });

    test("the eleventh export in a day is refused", async () => {
        const { call } = await server.createUser();
        for (let index = 0; index < 10; index++) await call(exportDataEndpoint);
        await expect(call(exportDataEndpoint)).rejects.toMatchObject({
            code: "export_limit_reached",
        });
    });
});
