export function buildConsole(): Promise<void> {
    return Promise.resolve();
}
