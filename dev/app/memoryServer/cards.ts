import type { MemoryServer } from "./memoryServer";

export function addCardsRecords(_server: MemoryServer): void {}
