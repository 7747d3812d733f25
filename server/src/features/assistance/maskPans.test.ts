import { expect, test } from "vitest";
import { maskPansInText } from "./maskPans";

test.each([
    ["My PAN is ABCPE1234F.", "My PAN is XXXXXX234F."],
    ["pan:abcpe 12 34-f", "pan:XXXXXX234F"],
    ["My wife’s is pqrps9876k", "My wife’s is XXXXXX876K"],
    ["My wife’s is PQRPS 9876 K", "My wife’s is XXXXXX876K"],
    ["I pay about 5000 a month", "I pay about 5000 a month"],
])("%s is shown as %s", (text, expected) => {
    expect(maskPansInText(text, "ABCPE1234F")).toBe(expected);
});
