import { ApiError } from "@seedhi/core/api/errors";
import { createReportLinkEndpoint } from "@seedhi/core/api/report";
import { fixedReportLink } from "@seedhi/dev-app/memoryServer/report";
import { fixedScore } from "@seedhi/dev-app/memoryServer/score";
import { openScreen, pressControl, renderSignedInApp } from "@seedhi/dev-app/testing/renderApp";
import { createTestDevice } from "@seedhi/dev-app/testing/testDevice";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

async function openDownloadSheet() {
    const device = await renderSignedInApp();
    await openScreen("Score");
    await pressControl(/^Download your report/);
    return device;
}

async function expectLinkRequest(server, expectedRequest) {
    await waitFor(() =>
        expect(server.listRequests(createReportLinkEndpoint)).toMatchObject([expectedRequest]),
    );
}

test("the download opens the server's link in the browser", async () => {
    const { services } = await openDownloadSheet();
    await pressControl("Download PDF");
    await waitFor(() => expect(services.openWebPage).toHaveBeenCalledWith(fixedReportLink.url));
});

test("the link is requested in the selected language", async () => {
    const { server } = await openDownloadSheet();
    fireEvent(await screen.findByLabelText("Report language"), "valueChange", "ta");
    await pressControl("Download PDF");
    await expectLinkRequest(server, { body: { language: "ta" } });
});

test("the language defaults to the interface language", async () => {
    const device = createTestDevice();
    await device.services.storage.setItem("preferences", JSON.stringify({ language: "hi" }));
    await renderSignedInApp(device);
    await openScreen("Score");
    await pressControl(/^अपनी रिपोर्ट डाउनलोड करें/);
    await pressControl("PDF डाउनलोड करें");
    await expectLinkRequest(device.server, { body: { language: "hi" } });
});

test("the link is requested for the selected bureau's snapshot", async () => {
    const { server } = await renderSignedInApp();
    await openScreen("Score");
    await pressControl(/^Experian/, "radio");
    await pressControl(/^Download your report/);
    await pressControl("Download PDF");
    await expectLinkRequest(server, { params: { id: fixedScore.otherBureaus[0].snapshotId } });
});

test("a refused link request shows the reason", async () => {
    const { server } = await openDownloadSheet();
    server.setHandler(createReportLinkEndpoint, () => {
        throw new ApiError("report_limit_reached", { values: { retryAt: "2027-01-08T05:30:00Z" } });
    });
    await pressControl("Download PDF");
    expect(await screen.findByRole("alert")).toHaveTextContent(/after 8 Jan 2027, 11:00/);
});

test("a browser that fails to open shows an error", async () => {
    const { services } = await openDownloadSheet();
    services.openWebPage.mockRejectedValue(new Error("No matching browser activity"));
    await pressControl("Download PDF");
    expect(await screen.findByRole("alert")).toHaveTextContent(/Please try again/);
});
