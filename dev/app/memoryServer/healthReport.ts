import type { MemoryServer } from "./memoryServer";

export function addHealthReportRecords(_server: MemoryServer): void {}
