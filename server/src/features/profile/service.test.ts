import { getAccountEndpoint, saveProfileEndpoint } from "@seedhi/core/api/profile";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { expect, test } from "vitest";
import { updateUser } from "./users";

const server = await startTestServer();

async function putProfile(overrides) {
    const { session } = await server.signIn();
    const response = await server.app
        .inject()
        .put("/me/profile")
        .headers({ authorization: `Bearer ${session.token}` })
        .body({
            name: " R.  Meenakshi",
            dob: "5 Mar 1990",
            pan: " abcpe 1234 f ",
            pincode: "560 001",
            bureauConsent: false,
            ...overrides,
        });
    return response.json();
}

test("typed values are normalized and the PAN is masked", async () => {
    expect((await putProfile({})).profile).toEqual({
        name: "R. Meenakshi",
        nameOnPan: null,
        dob: "1990-03-05",
        maskedPan: "XXXXXX234F",
        pincode: "560001",
        lockedFields: [],
    });
});

test.each([
    [{ dob: "09/01/2009" }, "dob", "dob_underage"],
    [{ dob: "31/02/1990" }, "dob", "date_nonexistent"],
    [{ name: "अनन्या शर्मा" }, "nameOnPan", "name_not_latin"],
    [{ pan: undefined }, "pan", "required"],
])("onboarding with %j fails on %s with %s", async (overrides, field, cause) => {
    expect((await putProfile(overrides)).fieldErrors).toEqual([{ field, cause }]);
});

test("identity details can be corrected three times a day", async () => {
    const { call, profile } = await server.createUser();
    for (const dob of ["1990-03-06", "1990-03-07", "1990-03-08"]) {
        await call(saveProfileEndpoint, { body: { ...profile, dob } });
    }
    await expect(call(saveProfileEndpoint, { body: profile })).rejects.toMatchObject({
        code: "correction_limit_reached",
    });
});

test("a confirmed field cannot change", async () => {
    const { call, profile, userId } = await server.createUser();
    await updateUser(server.context, userId, { lockedFields: ["pan"] });
    await expect(
        call(saveProfileEndpoint, { body: { ...profile, pan: "ABCPE1234F" } }),
    ).rejects.toMatchObject({ code: "profile_field_locked" });
});

test("the pincode stays editable when the identity is confirmed", async () => {
    const { call, profile, userId } = await server.createUser();
    await updateUser(server.context, userId, { lockedFields: ["name", "dob", "pan"] });
    await call(saveProfileEndpoint, { body: { ...profile, pan: undefined, pincode: "110001" } });
    expect((await call(getAccountEndpoint)).profile.pincode).toBe("110001");
});

test("two accounts may give the same PAN", async () => {
    const first = await server.createUser();
    const second = await server.createUser({ pan: first.profile.pan });
    expect((await second.call(getAccountEndpoint)).profile).not.toBeNull();
});
