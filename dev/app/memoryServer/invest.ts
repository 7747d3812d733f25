import type { MemoryServer } from "./memoryServer";

export function addInvestRecords(_server: MemoryServer): void {}
