/** A release must never send tokens or personal data over plain HTTP. */
export function requireHttpsUrl(apiUrl: unknown): string {
    if (typeof apiUrl !== "string" || !/^https:\/\/[^/]/.test(apiUrl)) {
        throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, got ${String(apiUrl)}`);
    }
    return apiUrl.replace(/\/+$/, "");
}
