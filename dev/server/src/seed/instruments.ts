import type { SeedStep } from "./seedStep";

export const seedInstruments: SeedStep = () => Promise.resolve();
