import type { SeedStep } from "./seedStep";

export const seedPolicies: SeedStep = () => Promise.resolve();
