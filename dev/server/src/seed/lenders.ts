import type { SeedStep } from "./seedStep";

export const seedLenders: SeedStep = () => Promise.resolve();
