import { CommonActions } from "@react-navigation/native";
import App from "@seedhi/app/App";
import { navigationRef } from "@seedhi/app/src/navigation/navigationRef";
import type { AppRoutes } from "@seedhi/app/src/navigation/types";
import { SESSION_KEY } from "@seedhi/app/src/services/sessionStore";
import type { SignInStep } from "@seedhi/core/api/auth";
import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { fixedSignIn } from "../memoryServer/auth";
import { createTestDevice, type TestDevice } from "./testDevice";

/** Starts the whole app with whatever `device` has stored, as a cold start does. */
export async function renderApp(device = createTestDevice()): Promise<TestDevice> {
    render(<App services={device.services} />);
    await screen.findAllByRole("heading");
    return device;
}

export async function renderSignedInApp(
    device = createTestDevice(),
    step: SignInStep = "complete",
): Promise<TestDevice> {
    const cacheKey = await device.services.cipher.generateKey();
    device.secureValues.set(SESSION_KEY, JSON.stringify({ ...fixedSignIn, step, cacheKey }));
    return renderApp(device);
}

export async function renderGuestApp(device = createTestDevice()): Promise<TestDevice> {
    await renderApp(device);
    await pressControl("Look around first");
    return device;
}

export async function openScreen<Name extends keyof AppRoutes>(
    name: Name,
    params?: AppRoutes[Name],
): Promise<void> {
    await act(() => Promise.resolve(navigationRef.dispatch(CommonActions.navigate(name, params))));
}

/** Presses by role: pressing a uniwind `Text` does not reach its `Pressable`. */
export async function pressControl(
    name: string | RegExp,
    role: "button" | "radio" | "checkbox" = "button",
): Promise<void> {
    await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
    const input = await screen.findByLabelText(label);
    await act(() => Promise.resolve(fireEvent.changeText(input, text)));
}
