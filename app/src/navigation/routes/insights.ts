import type { SimulatedAction } from "@seedhi/core/api/simulations";
import type { Paise } from "@seedhi/core/rules/money";
import ChangesScreen from "../../screens/insights/changes/ChangesScreen";
import InsightsScreen from "../../screens/insights/InsightsScreen";
import PlanBudgetScreen from "../../screens/insights/plan/PlanBudgetScreen";
import PlanScreen from "../../screens/insights/plan/PlanScreen";
import SimulatorScreen from "../../screens/insights/simulator/SimulatorScreen";
import type { ScreenMap } from "../types";

export type InsightsRoutes = {
    Changes: { snapshotId: string };
    Insights: { snapshotId: string };
    Simulator: { snapshotId: string; initialAction?: SimulatedAction };
    /** A new plan starts from `snapshotId`. An existing plan stays with its own bureau. */
    Plan: { snapshotId: string };
    PlanBudget: { snapshotId: string; monthlyBudget: Paise };
};

export const insightsScreens: ScreenMap<InsightsRoutes> = {
    Changes: () => ChangesScreen,
    Insights: () => InsightsScreen,
    Simulator: () => SimulatorScreen,
    Plan: () => PlanScreen,
    PlanBudget: () => PlanBudgetScreen,
};
