import type { MemoryServer } from "./memoryServer";

export function addDisputesRecords(_server: MemoryServer): void {}
