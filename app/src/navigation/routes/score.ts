import type { Bureau, Factor } from "@seedhi/core/api/creditReport";
import FactorScreen from "../../screens/score/FactorScreen";
import ScoreScreen from "../../screens/score/ScoreScreen";
import VerificationScreen from "../../screens/score/VerificationScreen";
import type { ScreenMap } from "../types";

export type ScoreRoutes = {
    Score: undefined;
    Factor: { snapshotId: string; factor: Factor };
    Verification: { bureau: Bureau };
};

export const scoreScreens: ScreenMap<ScoreRoutes> = {
    Score: () => ScoreScreen,
    Factor: () => FactorScreen,
    Verification: () => VerificationScreen,
};
