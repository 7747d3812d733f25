export function createLenderClient(): null {
    return null;
}
