import type { DisputeTip } from "../api/healthReport";
import type { Translator } from "./translator";

/** The sentence of one tip, shared by the app and the PDF. */
export function describeDisputeTip(
    translator: Translator,
    { code, ...values }: DisputeTip,
): string {
    return translator.t(code, { ns: "disputeTips", replace: values });
}
