import type { SeedStep } from "./seedStep";

export const seedBillers: SeedStep = () => Promise.resolve();
