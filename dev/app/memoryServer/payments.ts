import type { MemoryServer } from "./memoryServer";

export function addPaymentsRecords(_server: MemoryServer): void {}
