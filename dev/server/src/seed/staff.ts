import type { SeedStep } from "./seedStep";

export const seedStaff: SeedStep = () => Promise.resolve();
