import type { MemoryServer } from "./memoryServer";

export function addApplicationsRecords(_server: MemoryServer): void {}
