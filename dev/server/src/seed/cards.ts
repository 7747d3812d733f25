import type { SeedStep } from "./seedStep";

export const seedCards: SeedStep = () => Promise.resolve();
