import { hash } from "node:crypto";
import type { PickOption } from "./cardTemplate";

/** Returns a picker that makes the same choices, 32 at most, for the same `seed`. */
export function createOptionPicker(seed: string): PickOption {
    const bytes = hash("sha256", seed, "buffer");
    let byteIndex = 0;
    return (...options) =>
        options[bytes.readUInt8(byteIndex++) % options.length] as (typeof options)[0];
}
