import type { MemoryServer } from "./memoryServer";

export function addBillsRecords(_server: MemoryServer): void {}
