import { expect, test } from "vitest";
import { createBureauClients, listBureauSettingIssues } from ".";

const experianSettings = {
    EXPERIAN_MATCH_URL: "https://experian.example/match",
    EXPERIAN_REFRESH_URL: "https://experian.example/refresh",
    EXPERIAN_CLIENT_NAME: "client",
    EXPERIAN_VOUCHER_CODE: "voucher",
};

test("a bureau with no settings gets no client", () => {
    expect([...createBureauClients(experianSettings).keys()]).toEqual(["experian"]);
});

test("at least one bureau is required", () => {
    expect(listBureauSettingIssues({})).toEqual([expect.stringContaining("one bureau")]);
});

test("an incomplete group names each missing setting", () => {
    const settings = {
        ...experianSettings,
        EXPERIAN_VOUCHER_CODE: "",
        CIBIL_TLS_KEY_FILE: "key.pem",
    };
    expect(listBureauSettingIssues(settings)).toEqual([
        "CIBIL_TLS_CERTIFICATE_FILE: is required when CIBIL_TLS_KEY_FILE is set",
        "EXPERIAN_VOUCHER_CODE: is required when EXPERIAN_MATCH_URL is set",
    ]);
});
