import AsyncStorage from "@react-native-async-storage/async-storage";
import { grantConsentEndpoint, revokeConsentEndpoint } from "@seedhi/core/api/consents";
import { ApiError } from "@seedhi/core/api/errors";
import {
    listDisclosuresEndpoint,
    previewDeletionEndpoint,
    requestDeletionEndpoint,
    saveLanguageEndpoint,
    signOutAllDevicesEndpoint,
    signOutDeviceEndpoint,
} from "@seedhi/core/api/privacy";
import { getScoreEndpoint } from "@seedhi/core/api/score";
import { fixedAccount } from "@seedhi/dev-app/memoryServer/auth";
import {
    fixedBureauConsent,
    fixedDeletionSummary,
    fixedOtherDevice,
} from "@seedhi/dev-app/memoryServer/privacy";
import {
    openScreen,
    pressControl,
    renderGuestApp,
    renderSignedInApp,
} from "@seedhi/dev-app/testing/renderApp";
import { createTestDevice } from "@seedhi/dev-app/testing/testDevice";
import { onlineManager } from "@tanstack/react-query";
import { act, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { Linking } from "react-native";

const [{ reference: HOLDING_REFERENCE }] = fixedDeletionSummary.openItems;

const rejectWith = (code) => () => Promise.reject(new ApiError(code));

async function renderScreen(name, device = createTestDevice()) {
    await renderSignedInApp(device);
    await openScreen(name);
    return device;
}

async function pressInCard(cardTitle, buttonName) {
    const card = await screen.findByLabelText(cardTitle);
    await userEvent.press(within(card).getByRole("button", { name: buttonName }));
}

async function waitForCachedQueries() {
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toContain("user:queries"));
}

async function expectEmptyStorage({ secureValues }) {
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
    expect(secureValues.size).toBe(0);
}

async function confirmDeletion() {
    await pressControl("Delete my account");
    await pressControl("Yes, delete my account");
}

describe("Profile", () => {
    test("a guest is offered sign-in instead of the account controls", async () => {
        await renderGuestApp();
        await pressControl("Profile");
        expect(await screen.findByText("You’re browsing as a guest")).toBeVisible();
        expect(screen.queryByText("Delete my account")).toBeNull();
    });

    test("a language choice is sent to the server", async () => {
        const { server } = await renderScreen("Profile");
        await pressControl("हिन्दी", "radio");
        await waitFor(() =>
            expect(server.listRequests(saveLanguageEndpoint)).toMatchObject([
                { body: { language: "hi" } },
            ]),
        );
    });

    test("a theme choice is stored on the device", async () => {
        await renderScreen("Profile");
        await pressControl("Dark", "radio");
        expect(JSON.parse(await AsyncStorage.getItem("preferences")).theme).toBe("dark");
    });

    test("sign-out leaves nothing on the device", async () => {
        const device = await renderScreen("Profile");
        await waitForCachedQueries();
        await pressControl("Sign out");
        await screen.findByLabelText("Mobile number");
        await expectEmptyStorage(device);
    });

    test("the data export is saved as JSON", async () => {
        const { services } = await renderScreen("Profile");
        await pressControl("Download my data");
        await pressControl("Save the file");
        await screen.findByText(/^Saved as seedhi-data-[\d-]+\.json$/);
        const [{ content }] = services.fileExport.saveFile.mock.lastCall;
        expect(JSON.parse(content).records.users).toEqual([fixedAccount]);
    });

    test("a failure to write the export is shown", async () => {
        const { services } = await renderScreen("Profile");
        services.fileExport.saveFile.mockRejectedValue(new Error("No space left on device"));
        await pressControl("Download my data");
        await pressControl("Save the file");
        expect(await screen.findByText(/The file couldn’t be saved/)).toBeOnTheScreen();
    });
});

describe("Consents", () => {
    test("a withdrawal revokes the consent of its card", async () => {
        const { server } = await renderScreen("Consents");
        await pressInCard("Credit report", "Withdraw consent");
        await pressControl("Withdraw");
        expect(server.listRequests(revokeConsentEndpoint)).toMatchObject([
            { params: { id: fixedBureauConsent.id } },
        ]);
    });

    test("withdrawing a lender's consent first states the consequence", async () => {
        await renderScreen("Consents");
        await pressInCard("Kaveri Bank", "Withdraw consent");
        expect(await screen.findByText(/Nothing more goes to Kaveri Bank/)).toBeOnTheScreen();
    });

    test("marketing consent can be granted", async () => {
        const { server } = await renderScreen("Consents");
        server.setHandler(grantConsentEndpoint, ({ body }) => ({ ...fixedBureauConsent, ...body }));
        await pressInCard("Promotions", "Give consent");
        await pressControl("I agree");
        expect(server.listRequests(grantConsentEndpoint)).toMatchObject([
            { body: { kind: "marketing" } },
        ]);
    });
});

describe("Who has my data", () => {
    test("each recipient follows the heading of its date", async () => {
        await renderScreen("Disclosures");
        await screen.findByText("9 Dec 2026");
        const texts = screen.getAllByText(/^(\d+ \w{3} \d{4}|Kaveri Bank|Experian)$/);
        expect(texts.map(({ props }) => props.children)).toEqual([
            "8 Jan 2027",
            "Kaveri Bank",
            "9 Dec 2026",
            "Experian",
        ]);
    });

    test("an empty list says that nothing was shared", async () => {
        const device = createTestDevice();
        device.server.setHandler(listDisclosuresEndpoint, () => ({ disclosures: [] }));
        await renderScreen("Disclosures", device);
        expect(await screen.findByText("Nobody yet")).toBeVisible();
    });
});

describe("Devices", () => {
    test("another device is signed out by its id", async () => {
        const { server } = await renderScreen("Devices");
        await pressInCard(fixedOtherDevice.name, "Sign out");
        expect(server.listRequests(signOutDeviceEndpoint)).toMatchObject([
            { params: { id: fixedOtherDevice.id } },
        ]);
    });

    test("a failed sign-out of all devices keeps this session", async () => {
        const { server, secureValues } = await renderScreen("Devices");
        server.setHandler(signOutAllDevicesEndpoint, rejectWith("internal_error"));
        await pressControl("Sign out of all devices");
        await pressControl("Sign out everywhere");
        await screen.findByText(/Something went wrong/);
        expect(secureValues.has("session")).toBe(true);
    });
});

describe("Help and legal", () => {
    test("the privacy policy opens at the configured address", async () => {
        const { services } = await renderScreen("Legal");
        await pressControl("Privacy policy");
        expect(services.openWebPage).toHaveBeenCalledWith("https://seedhi.example/privacy");
    });

    test("the grievance number is dialled without its spaces", async () => {
        await renderScreen("Legal");
        await pressControl(/1800 000 0000/);
        expect(Linking.openURL).toHaveBeenCalledWith("tel:18000000000");
    });
});

describe("Deletion", () => {
    test("the preview lists the kept records and the open items", async () => {
        await renderScreen("DeleteAccount");
        expect(await screen.findByText("Investment records")).toBeVisible();
        expect(screen.getByText(HOLDING_REFERENCE)).toBeVisible();
    });

    test("the confirmation stays readable after the device is wiped", async () => {
        const device = await renderScreen("DeleteAccount");
        await waitForCachedQueries();
        await confirmDeletion();
        await screen.findByText("Deletion requested");
        await expectEmptyStorage(device);
        expect(screen.getByText(HOLDING_REFERENCE)).toBeVisible();
    });

    test("the confirmation shows the response rather than the preview", async () => {
        const { server } = await renderScreen("DeleteAccount");
        server.setHandler(requestDeletionEndpoint, () => ({
            ...fixedDeletionSummary,
            purgeBy: "2027-02-08",
        }));
        await confirmDeletion();
        expect(await screen.findByText(/erase your data by 8 Feb 2027/)).toBeVisible();
    });

    test("the confirmation appears when a background call ends the session first", async () => {
        const { server } = await renderScreen("DeleteAccount");
        let sendResponse;
        server.setHandler(
            requestDeletionEndpoint,
            () => new Promise((resolve) => (sendResponse = resolve)),
        );
        await confirmDeletion();
        server.setHandler(getScoreEndpoint, rejectWith("locked"));
        // Reconnecting refetches every active query.
        await act(async () => {
            onlineManager.setOnline(false);
            onlineManager.setOnline(true);
        });

        await screen.findByText("Deletion requested");
        await act(async () => sendResponse(fixedDeletionSummary));
        expect(screen.getByText(HOLDING_REFERENCE)).toBeVisible();
    });

    test("the confirmation appears when the account is locked but the response fails", async () => {
        const { server } = await renderScreen("DeleteAccount");
        server.setHandler(requestDeletionEndpoint, () => {
            server.setHandler(previewDeletionEndpoint, rejectWith("locked"));
            throw new ApiError("internal_error");
        });
        await confirmDeletion();
        expect(await screen.findByText("Deletion requested")).toBeVisible();
    });

    test("a failed request shows its error and no confirmation", async () => {
        const { server } = await renderScreen("DeleteAccount");
        server.setHandler(requestDeletionEndpoint, rejectWith("internal_error"));
        await confirmDeletion();
        await screen.findByText(/Something went wrong/);
        expect(screen.queryByText("Deletion requested")).toBeNull();
    });

    test("the saved copy holds the references", async () => {
        const { services } = await renderScreen("DeleteAccount");
        await confirmDeletion();
        await pressControl("Save a copy");
        await screen.findByText(/^Saved as seedhi-deletion-/);
        expect(services.fileExport.saveFile.mock.lastCall[0].content).toContain(HOLDING_REFERENCE);
    });
});
