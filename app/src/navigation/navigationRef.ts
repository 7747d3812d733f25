import { createNavigationContainerRef } from "@react-navigation/native";
import type { AppRoutes } from "./types";

export const navigationRef = createNavigationContainerRef<AppRoutes>();
