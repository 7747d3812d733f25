import { requestOtpEndpoint, verifyOtpEndpoint } from "@seedhi/core/api/auth";
import { saveProfileEndpoint } from "@seedhi/core/api/profile";
import { FIXED_OTP } from "@seedhi/dev-app/memoryServer/auth";
import {
    fillField,
    pressControl,
    renderApp,
    renderGuestApp,
    renderSignedInApp,
} from "@seedhi/dev-app/testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

async function openOtpScreen() {
    const device = await renderApp();
    await fillField("Mobile number", "+91 98450 12345");
    await pressControl("Get code");
    await screen.findByLabelText("6-digit code");
    return device;
}

async function fillProfile(overrides = {}) {
    const fields = {
        "Full name": "Kavya Rao",
        "Date of birth": "5-3-1990",
        PAN: "abcpe1234f",
        Pincode: "560 001",
        ...overrides,
    };
    for (const [label, text] of Object.entries(fields)) await fillField(label, text);
}

test("an invalid mobile number shows its cause and sends nothing", async () => {
    const { server } = await renderApp();
    await fillField("Mobile number", "98450123456");
    await pressControl("Get code");
    expect(await screen.findByText("A mobile number has exactly 10 digits.")).toBeVisible();
    expect(server.listRequests(requestOtpEndpoint)).toEqual([]);
});

test("a pasted OTP submits itself with its leading zeros", async () => {
    const { server } = await openOtpScreen();
    await fillField("6-digit code", "004 217");
    await screen.findByText("Tell us who you are");
    expect(server.listRequests(verifyOtpEndpoint)).toMatchObject([
        { body: { phone: "9845012345", otp: FIXED_OTP } },
    ]);
});

test("a wrong OTP shows the remaining attempts", async () => {
    await openOtpScreen();
    await fillField("6-digit code", "111111");
    expect(await screen.findByText(/Tries left: 4/)).toBeVisible();
});

test("the language switches on the first screen", async () => {
    await renderApp();
    await pressControl("हिन्दी", "radio");
    expect(await screen.findByText("कोड पाएँ")).toHaveStyle({
        fontFamily: "NotoSansDevanagari_600SemiBold",
    });
});

test("text gets its native size and colour from the theme", async () => {
    await renderApp();
    expect(screen.getByText("Seedhi")).toHaveStyle({
        fontSize: 26,
        lineHeight: 37,
        color: "#111827",
    });
});

test("a guest reaches Home without signing in", async () => {
    await renderGuestApp();
    expect(await screen.findByText("See your credit score, free")).toBeVisible();
});

test("the consent checkbox starts unticked", async () => {
    await renderSignedInApp(undefined, "onboarding");
    expect(screen.getByRole("checkbox")).not.toBeChecked();
});

test("onboarding sends normalized values", async () => {
    const { server } = await renderSignedInApp(undefined, "onboarding");
    await fillProfile();
    await pressControl(/I allow Seedhi/, "checkbox");
    await pressControl("Get my free score");
    await screen.findByText("Your credit score");
    expect(server.listRequests(saveProfileEndpoint)[0].body).toEqual({
        name: "Kavya Rao",
        dob: "1990-03-05",
        pan: "ABCPE1234F",
        pincode: "560001",
        bureauConsent: true,
    });
});

test("the PAN stays in the secure store only until onboarding ends", async () => {
    const { secureValues } = await renderSignedInApp(undefined, "onboarding");
    await fillProfile();
    expect([...secureValues.values()].join()).toContain("abcpe1234f");
    await pressControl("Continue without my score");
    await screen.findByText("Your credit score");
    expect([...secureValues.values()].join()).not.toMatch(/abcpe1234f/i);
});

test("a user under 18 is refused beside the field", async () => {
    await renderSignedInApp(undefined, "onboarding");
    await fillProfile({ "Date of birth": `01/01/${new Date().getFullYear() - 10}` });
    await pressControl("Continue without my score");
    expect(await screen.findByText("You must be 18 or older to use Seedhi.")).toBeVisible();
});

test("a name in another script asks for the name on the PAN card", async () => {
    await renderSignedInApp(undefined, "onboarding");
    await fillField("Full name", "अनन्या शर्मा");
    expect(await screen.findByLabelText("Name in English letters")).toBeVisible();
});

test("the system date picker fills the date of birth day first", async () => {
    await renderSignedInApp(undefined, "onboarding");
    await pressControl("Open calendar");
    fireEvent(screen.UNSAFE_getByType("DateTimePicker"), "valueChange", {}, new Date(1990, 2, 5));
    expect(await screen.findByDisplayValue("05/03/1990")).toBeVisible();
});

test("a dormant account opens after the identity check", async () => {
    await renderSignedInApp(undefined, "identity_check");
    await fillField("PAN", "ABCPE1234F");
    await fillField("Date of birth", "05/03/1990");
    await pressControl("Continue");
    expect(await screen.findByText("Your credit score")).toBeVisible();
});
