import HomeScreen from "../../screens/home/HomeScreen";
import type { ScreenMap } from "../types";

export type HomeRoutes = { Home: undefined };

export const homeScreens: ScreenMap<HomeRoutes> = { Home: () => HomeScreen };
