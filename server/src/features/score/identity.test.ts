import { getAccountEndpoint } from "@seedhi/core/api/profile";
import { bindBureauFile } from "@seedhi/dev-server/standIns/bureau/control";
import { createUserWithFile, onboardUser } from "@seedhi/dev-server/testing/scoreDriver";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, test } from "vitest";
import { getUser } from "../profile/users";
import { findApplicant, isApplicantsFile } from "./identity";
import { listLatestSnapshots } from "./snapshots";

const server = await startTestServer();
const { context } = server;

const applicant = {
    firstName: "Kavya",
    lastName: "Rao",
    dob: "1990-03-05",
    pan: "ABCPE1234F",
    phone: "9845012345",
};
const holder = {
    names: ["RAO KAVYA"],
    birthDates: ["1990-03-05"],
    pans: ["ABCPE1234F"],
    phones: ["919845012345"],
};

test.each([
    ["the phone and the PAN", true, {}, false],
    ["another phone", false, { phones: ["9000000099"] }, false],
    ["no phone", false, { phones: [] }, false],
    ["another phone, after the bureau's check", true, { phones: ["9000000099"] }, true],
    ["another PAN", false, { pans: ["ZZZPZ9999Z"] }, false],
    ["another PAN, after the bureau's check", false, { pans: ["ZZZPZ9999Z"] }, true],
    ["no PAN, and the name and birth date", true, { pans: [] }, false],
    ["no PAN and another name", false, { pans: [], names: ["DEVIKA MENON"] }, false],
    ["no PAN and no birth date", false, { pans: [], birthDates: [] }, false],
])("a file with %s is the applicant's: %s", (_name, expected, overrides, isVerified) => {
    expect(isApplicantsFile(applicant, { ...holder, ...overrides }, isVerified)).toBe(expected);
});

test.each([
    [{ name: "Kavya" }, "Kavya", "Kavya"],
    [{ name: "Joseph Paul D’Souza" }, "Joseph Paul", "D'Souza"],
    [{ name: "अनन्या शर्मा", nameOnPan: "Ananya Sharma" }, "Ananya", "Sharma"],
])("%j is sent as %s and %s", async (profile, firstName, lastName) => {
    const { userId } = await server.createUser(profile);
    expect(await findApplicant(context, await getUser(context, userId))).toMatchObject({
        firstName,
        lastName,
    });
});

test.each([
    ["their own birth date", "1985-01-01", "identity_mismatch"],
    ["the owner's birth date", "1990-03-05", "needs_verification"],
])("someone else's PAN with %s shows and keeps nothing", async (_name, dob, outcome) => {
    const owner = await createUserWithFile(server, "typical");
    const otherUser = await onboardUser(server, { pan: owner.profile.pan, dob });
    await server.runQueuedJobs();
    expect(await otherUser.getScore()).toMatchObject({
        outcome,
        score: null,
        factors: null,
        otherBureaus: [{ score: null }],
    });
    expect(await listLatestSnapshots(context, otherUser.userId)).toEqual([]);
});

test("only the fields that the file confirms are locked", async () => {
    const identity = server.generateIdentity();
    await bindBureauFile(server.standInUrl, { ...identity, file: "typical", name: "Kavya Hegde" });
    const user = await onboardUser(server, identity);
    await server.runQueuedJobs();
    expect((await user.call(getAccountEndpoint)).profile.lockedFields).toEqual(["dob", "pan"]);
});

test("editing an unconfirmed field does not shorten the 30 days", async () => {
    const identity = server.generateIdentity();
    await bindBureauFile(server.standInUrl, { ...identity, file: "typical", name: "Kavya Hegde" });
    const user = await onboardUser(server, identity);
    await server.runQueuedJobs();
    await user.correctProfile({ name: "Kavya Hegde" });
    await server.runQueuedJobs();
    expect(await user.countPulls()).toEqual({ cibil: 1, experian: 1 });
});

test.each(["mismatch", "noFile"])("a corrected PAN is pulled at once after %s", async (file) => {
    const user = await createUserWithFile(server, file);
    await user.correctProfile({ pan: server.generateIdentity().pan });
    await server.runQueuedJobs();
    expect((await user.getScore()).outcome).toBe("scored");
});

test("saving unchanged details after no file makes no pull", async () => {
    const user = await createUserWithFile(server, "noFile");
    await user.correctProfile({});
    await server.runQueuedJobs();
    expect(await user.countPulls()).toEqual({ cibil: 1, experian: 1 });
});

test("a mismatch can be retried three times a day", async () => {
    const user = await createUserWithFile(server, "mismatch");
    for (let attempt = 0; attempt < 3; attempt++) {
        await user.refreshScore();
        await server.runQueuedJobs();
    }
    await expect(user.refreshScore()).rejects.toMatchObject({ code: "correction_limit_reached" });
});
