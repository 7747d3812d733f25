import { createDisputeEndpoint, recordFilingEndpoint } from "@seedhi/core/api/disputes";
import { addCalendarDays, getIndianDate } from "@seedhi/core/rules/calendar";
import { addDisputesRecords } from "@seedhi/dev-app/memoryServer/disputes";
import { fixedReport } from "@seedhi/dev-app/memoryServer/score";
import {
    fillField,
    openScreen,
    pressControl,
    renderSignedInApp,
} from "@seedhi/dev-app/testing/renderApp";
import { createTestDevice } from "@seedhi/dev-app/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

async function openFindings() {
    const device = createTestDevice();
    const closedCard = { ...fixedReport.accounts[0], isOpen: false, balance: 6400_00 };
    addDisputesRecords(device.server, { ...fixedReport, accounts: [closedCard] });
    await renderSignedInApp(device);
    await openScreen("Disputes");
    return device;
}

async function openDraft() {
    const device = await openFindings();
    await pressControl("Dispute this");
    return device;
}

async function recordFiling(dayOffset) {
    await pressControl("I have filed it");
    await fillField("Filing date", addCalendarDays(getIndianDate(new Date()), dayOffset));
    await pressControl("Start the 30-day clock");
}

test("the copied text names the account, the amount and the sender", async () => {
    await openDraft();
    await pressControl("Copy text");
    await screen.findByRole("button", { name: "Copied" });
    expect(setStringAsync).toHaveBeenLastCalledWith(
        expect.stringMatching(/Kaveri Bank · Credit card ending 4417.*₹6,400.*Kavya Rao$/s),
    );
});

test("a draft opens its own bureau's dispute page", async () => {
    const { services } = await openDraft();
    await pressControl("Open CIBIL’s dispute page");
    expect(services.openWebPage).toHaveBeenCalledWith(
        expect.stringMatching(/^https:\/\/www\.cibil\.com\//),
    );
});

test.each([
    [-7, "23 days left"],
    [-30, "Due today"],
    [-33, "Still unresolved? You are owed ₹300 so far"],
])("a filing date %i days from today shows “%s”", async (dayOffset, expected) => {
    await openDraft();
    await recordFiling(dayOffset);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("a future filing date is refused without a request", async () => {
    const { server } = await openDraft();
    await recordFiling(1);
    expect(await screen.findByText(/This date is in the future/)).toBeOnTheScreen();
    expect(server.listRequests(recordFilingEndpoint)).toEqual([]);
});

test("a finding that the user calls correct is no longer flagged", async () => {
    await openFindings();
    await pressControl("Not an error");
    expect(await screen.findByText("Nothing to flag")).toBeVisible();
});

test("an enquiry can be marked as not the user's", async () => {
    const { server } = await openFindings();
    await pressControl(/Check your enquiries/);
    await pressControl(/Konkan Finance/);
    await pressControl("This is not mine");
    expect(await screen.findByText("Not your enquiry")).toBeOnTheScreen();
    expect(server.listRequests(createDisputeEndpoint)).toMatchObject([
        { body: { bureau: "cibil", reason: "enquiry_not_mine", entryKey: "enquiry-1" } },
    ]);
});
