import type { MemoryServer } from "./memoryServer";

export function addReportRecords(_server: MemoryServer): void {}
