import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { FeatureRoutes } from "./routes";

type AuthRoutes = {
    SignIn: undefined;
    Otp: { phone: string };
    IdentityCheck: undefined;
    Onboarding: undefined;
};

export type TabRoutes = Record<
    "HomeTab" | "ScoreTab" | "CardsTab" | "LoansTab" | "MoneyTab",
    NavigatorScreenParams<FeatureRoutes> | undefined
>;

export type RootRoutes = { Auth: undefined; Tabs: NavigatorScreenParams<TabRoutes> | undefined };

/** A navigation action bubbles up, so a screen can name a route of any enclosing navigator. */
export type AppRoutes = FeatureRoutes & AuthRoutes & TabRoutes & RootRoutes;

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

/** With Metro's `inlineRequires`, a screen's module loads when its getter is first called. */
export type ScreenMap<Routes> = {
    [Name in keyof Routes & keyof AppRoutes]: () => ComponentType<ScreenProps<Name>>;
};
