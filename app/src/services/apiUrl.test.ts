import { requireHttpsUrl } from "./apiUrl";

test.each(["http://api.seedhi.example", "api.seedhi.example", "", undefined])(
    "API address %j is refused",
    (apiUrl) => {
        expect(() => requireHttpsUrl(apiUrl)).toThrow("must be an https URL");
    },
);

test("a trailing slash is removed from an HTTPS address", () => {
    expect(requireHttpsUrl("https://api.seedhi.example/")).toBe("https://api.seedhi.example");
});
