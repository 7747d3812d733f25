import type { MemoryServer } from "./memoryServer";

export function addOffersRecords(_server: MemoryServer): void {}
