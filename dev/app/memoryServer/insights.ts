import type { MemoryServer } from "./memoryServer";

export function addInsightsRecords(_server: MemoryServer): void {}
