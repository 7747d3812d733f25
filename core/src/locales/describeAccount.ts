import type { AccountSummary } from "../api/score";
import type { Translator } from "./translator";

export function describeLender(translator: Translator, lenderName: string | null): string {
    return lenderName ?? translator.t("unnamedLender", { ns: "credit" });
}

/** Returns a label such as `Nilgiri Bank · Credit card ending 4417`. */
export function describeAccount(
    translator: Translator,
    account: Pick<AccountSummary, "lenderName" | "numberSuffix" | "type">,
): string {
    const t = translator.getFixedT(null, "credit");
    const type = t(`accountTypes.${account.type}`);
    const suffix = account.numberSuffix;
    const product = suffix === null ? type : t("accountEnding", { type, suffix });
    return `${describeLender(translator, account.lenderName)} · ${product}`;
}
