import AsyncStorage from "@react-native-async-storage/async-storage";
import { refreshTokensEndpoint } from "@seedhi/core/api/auth";
import { ApiError } from "@seedhi/core/api/errors";
import { getAccountEndpoint } from "@seedhi/core/api/profile";
import { getScoreEndpoint } from "@seedhi/core/api/score";
import { fixedAccount, fixedSignIn } from "@seedhi/dev-app/memoryServer/auth";
import { fixedScore } from "@seedhi/dev-app/memoryServer/score";
import { renderApp, renderSignedInApp } from "@seedhi/dev-app/testing/renderApp";
import { createTestDevice } from "@seedhi/dev-app/testing/testDevice";
import { screen, waitFor } from "@testing-library/react-native";
import { SESSION_KEY } from "./sessionStore";
import { createTransport } from "./transport";

const CACHE_STORAGE_KEY = "user:queries";
const neverResolve = () => new Promise(() => undefined);

const getCacheKey = (device) => JSON.parse(device.secureValues.get(SESSION_KEY)).cacheKey;

async function readCache(device) {
    return device.services.cipher.decrypt(
        await AsyncStorage.getItem(CACHE_STORAGE_KEY),
        getCacheKey(device),
    );
}

async function createDeviceWithCachedScore() {
    const device = await renderSignedInApp();
    await screen.findByText("720");
    await waitFor(async () => expect(await readCache(device)).toContain('"score":720'));
    screen.unmount();
    return device;
}

function createDeviceWithExpiredToken() {
    const device = createTestDevice();
    for (const [endpoint, response] of [
        [getScoreEndpoint, fixedScore],
        [getAccountEndpoint, fixedAccount],
    ]) {
        device.server.setHandler(endpoint, ({ token }) => {
            if (token === fixedSignIn.token) throw new ApiError("unauthenticated");
            return response;
        });
    }
    return device;
}

afterEach(() => jest.useRealTimers());

test("a returning user's score is drawn before any response", async () => {
    const device = await createDeviceWithCachedScore();
    device.services.fetchFromApi = (_url, { signal }) =>
        new Promise((_, reject) => signal.addEventListener("abort", reject));
    await renderApp(device);
    expect(screen.getByText("720")).toBeVisible();
});

test("an offline cold start shows the banner and the cached score", async () => {
    const device = await createDeviceWithCachedScore();
    device.server.setReachable(false);
    await renderApp(device);
    expect(await screen.findByText(/Showing what was last saved/)).toBeVisible();
    expect(screen.getByText("720")).toBeVisible();
});

test("the offline cache is not stored as plain text", async () => {
    await createDeviceWithCachedScore();
    expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).not.toContain('"score"');
});

test("a cache written by another app version is dropped", async () => {
    const device = await createDeviceWithCachedScore();
    const foreignCache = JSON.stringify({
        ...JSON.parse(await readCache(device)),
        buster: "0.0.1",
    });
    const ciphertext = await device.services.cipher.encrypt(foreignCache, getCacheKey(device));
    device.services.storage = {
        ...AsyncStorage,
        getItem: async (key) => (key === CACHE_STORAGE_KEY ? ciphertext : null),
    };
    device.server.setReachable(false);
    await renderApp(device);
    await screen.findAllByText("You’re offline");
    expect(screen.queryByText("720")).toBeNull();
});

test("concurrent calls with an expired token share one refresh", async () => {
    const { server } = await renderSignedInApp(createDeviceWithExpiredToken());
    await screen.findByText("720");
    await screen.findByText("Kavya Rao");
    expect(server.listRequests(refreshTokensEndpoint)).toHaveLength(1);
});

test("a network failure during a refresh keeps the session", async () => {
    const device = createDeviceWithExpiredToken();
    device.services.fetchFromApi = (url, init) =>
        url === refreshTokensEndpoint.path
            ? Promise.reject(new TypeError("Network request failed"))
            : device.server.fetchFromApi(url, init);
    await renderSignedInApp(device);
    await screen.findAllByText(/We can’t reach Seedhi/);
    expect(device.secureValues.has(SESSION_KEY)).toBe(true);
});

test("a locked account wipes the device", async () => {
    const device = await createDeviceWithCachedScore();
    device.server.setHandler(getScoreEndpoint, () => Promise.reject(new ApiError("locked")));
    await renderApp(device);
    await screen.findByText(/This account is locked/);
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
    expect(device.secureValues.size).toBe(0);
});

test("a request times out after 15 s", async () => {
    jest.useFakeTimers();
    const { server, services } = createTestDevice();
    server.setHandler(getScoreEndpoint, neverResolve);
    const handleError = jest.fn();
    createTransport(services)
        .sendRequest({ method: "GET", url: "/score", headers: {} })
        .catch(handleError);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }));
});
