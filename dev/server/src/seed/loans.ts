import type { SeedStep } from "./seedStep";

export const seedLoans: SeedStep = () => Promise.resolve();
