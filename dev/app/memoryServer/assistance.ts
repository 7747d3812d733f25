import type { MemoryServer } from "./memoryServer";

export function addAssistanceRecords(_server: MemoryServer): void {}
