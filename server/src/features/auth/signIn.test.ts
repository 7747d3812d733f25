import { confirmIdentityEndpoint, detachPhoneEndpoint } from "@seedhi/core/api/auth";
import { getAccountEndpoint } from "@seedhi/core/api/profile";
import { DAY_MS, HOUR_MS } from "@seedhi/core/rules/calendar";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, test } from "vitest";
import { getUser } from "../profile/users";

const server = await startTestServer();

async function signInAfterIdleDays(dayCount) {
    const { phone, profile } = await server.createUser();
    server.clock.advanceTime(dayCount * DAY_MS);
    return { ...(await server.signIn(phone)), identity: { pan: profile.pan, dob: profile.dob } };
}

test.each([
    [89, "complete"],
    [90, "identity_check"],
])("after %i idle days the sign-in step is %s", async (dayCount, expected) => {
    expect((await signInAfterIdleDays(dayCount)).session.step).toBe(expected);
});

test("a dormant account shows nothing before the identity check", async () => {
    const { call } = await signInAfterIdleDays(90);
    await expect(call(getAccountEndpoint)).rejects.toMatchObject({
        code: "identity_check_required",
    });
});

test("refreshing and signing in again does not skip the identity check", async () => {
    const { call, phone } = await signInAfterIdleDays(90);
    server.clock.advanceTime(HOUR_MS);
    await expect(call(getAccountEndpoint)).rejects.toMatchObject({
        code: "identity_check_required",
    });
    expect((await server.signIn(phone)).session.step).toBe("identity_check");
});

test("the correct PAN and date of birth open a dormant account", async () => {
    const { call, identity, userId } = await signInAfterIdleDays(90);
    await call(confirmIdentityEndpoint, { body: identity });
    expect(await call(getAccountEndpoint)).toMatchObject({ id: userId });
});

test("the identity check allows five attempts a day", async () => {
    const { call, identity } = await signInAfterIdleDays(90);
    for (let attempt = 0; attempt < 5; attempt++) {
        await expect(
            call(confirmIdentityEndpoint, { body: { ...identity, dob: "1991-01-01" } }),
        ).rejects.toMatchObject({ code: "identity_check_failed" });
    }
    await expect(call(confirmIdentityEndpoint, { body: identity })).rejects.toMatchObject({
        code: "identity_check_limit_reached",
    });
});

test("detaching a number starts a new account and keeps the old records", async () => {
    const { call, userId } = await signInAfterIdleDays(90);
    const replacement = await call(detachPhoneEndpoint);
    expect(replacement.userId).not.toBe(userId);
    expect(await getUser(server.context, userId)).toMatchObject({
        phone: null,
        profile: { name: "Kavya Rao" },
    });
});

test("an active account cannot be detached", async () => {
    const { call } = await server.createUser();
    await expect(call(detachPhoneEndpoint)).rejects.toMatchObject({ code: "not_found" });
});
