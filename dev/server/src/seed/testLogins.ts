import type { SeedStep } from "./seedStep";

export const seedTestLogins: SeedStep = () => Promise.resolve();
