import type { MemoryServer } from "./memoryServer";

export function addLoansRecords(_server: MemoryServer): void {}
