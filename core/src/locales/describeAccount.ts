import type { AccountSummary } from "../api/score";
import type { Translator } from "./translator";

export function describeLender(translator: Translator, lenderName: string | null): string {
    return lenderName ?? translator.t("unnamedLender", { ns: "credit" });
}

export type NamedAccount = Pick<AccountSummary, "lenderName" | "numberSuffix" | "type">;

/** Returns a label such as `Credit card ending 4417`. */
export function describeAccountProduct(translator: Translator, account: NamedAccount): string {
    const t = translator.getFixedT(null, "credit");
    const type = t(`accountTypes.${account.type}`);
    const suffix = account.numberSuffix;
    return suffix === null ? type : t("accountEnding", { type, suffix });
}

/** Returns a label such as `Nilgiri Bank · Credit card ending 4417`. */
export function describeAccount(translator: Translator, account: NamedAccount): string {
    return `${describeLender(translator, account.lenderName)} · ${describeAccountProduct(translator, account)}`;
}
