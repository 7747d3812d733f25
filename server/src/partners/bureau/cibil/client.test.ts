import { expect, test, vi } from "vitest";
import { createCibilClient } from "./client";

const applicant = {
    customerId: "customer-1",
    firstName: "Kavya",
    lastName: "Rao",
    dob: "1990-03-05",
    pan: "ABCPE1234F",
    phone: "9845012345",
    pincode: "560001",
};
const NO_HIT = { failure: { FailureEnum: "NO_HIT" } };
const PASSED = { success: { IVStatus: "Success" } };
const otpAnswer = { kind: "otp", otp: "123456" };

function createClient(...replies) {
    const sendCall = vi.fn(async (call) => ({ call, ...replies.shift() }));
    return { ...createCibilClient(sendCall, "product-1"), sendCall };
}

test("a first search sends no gender, address or email", async () => {
    const { pullReport, sendCall } = createClient(NO_HIT);
    await pullReport(applicant, {});
    expect(Object.keys(sendCall.mock.calls[0][2].CustomerInfo)).toEqual([
        "Name",
        "IdentificationNumber",
        "DateOfBirth",
        "PhoneNumber",
    ]);
});

test("a failure with ClientUserKey is retried once under that key", async () => {
    const alreadyEnrolled = { failure: { FailureEnum: "FAILURE", ClientUserKey: "earlier-key" } };
    const { pullReport, sendCall } = createClient(alreadyEnrolled, alreadyEnrolled);
    await expect(pullReport(applicant, {})).rejects.toThrow("FulfillOffer failed");
    expect(sendCall.mock.calls.map(([, clientKey]) => clientKey)).toEqual([
        "customer-1",
        "earlier-key",
    ]);
});

test.each([
    ["an OTP", {}, otpAnswer, true],
    ["a mobile number alone", {}, { kind: "alternate_mobile", phone: "9000000099" }, false],
    ["an OTP under an earlier enrolment", { enrolmentId: "earlier-key" }, otpAnswer, false],
])("passing with %s sets isVerified as expected", async (_name, session, answer, expected) => {
    const result = await createClient(PASSED).answerChallenge(applicant, session, answer);
    expect(result.session.isVerified).toBe(expected);
});

test("a verification that CIBIL ends in failure is a mismatch", async () => {
    const { answerChallenge } = createClient({ success: { IVStatus: "Failure" } });
    expect(await answerChallenge(applicant, {}, otpAnswer)).toEqual({
        status: "identity_mismatch",
    });
});
