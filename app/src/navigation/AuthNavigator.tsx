import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useSessionState } from "../queries/session";
import IdentityCheckScreen from "../screens/auth/IdentityCheckScreen";
import OnboardingScreen from "../screens/auth/OnboardingScreen";
import OtpScreen from "../screens/auth/OtpScreen";
import SignInScreen from "../screens/auth/SignInScreen";
import type { AppRoutes } from "./types";

const Stack = createNativeStackNavigator<AppRoutes>();

export default function AuthNavigator() {
    const step = useSessionState().session?.step;
    // The root navigator removes this one in the same render.
    if (step === "complete") return null;

    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            {step === undefined && <Stack.Screen name="SignIn" component={SignInScreen} />}
            {step === undefined && <Stack.Screen name="Otp" component={OtpScreen} />}
            {step === "identity_check" && (
                <Stack.Screen name="IdentityCheck" component={IdentityCheckScreen} />
            )}
            {step === "onboarding" && (
                <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            )}
        </Stack.Navigator>
    );
}
