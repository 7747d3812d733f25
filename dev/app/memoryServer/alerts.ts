import type { MemoryServer } from "./memoryServer";

export function addAlertsRecords(_server: MemoryServer): void {}
