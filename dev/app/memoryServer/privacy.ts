import type { MemoryServer } from "./memoryServer";

export function addPrivacyRecords(_server: MemoryServer): void {}
