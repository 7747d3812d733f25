import type { SupportApplication } from "@seedhi/core/api/assistance";
import { formatRupees } from "@seedhi/core/rules/money";
import Badge from "../components/Badge";
import { formatDateTime, translator } from "../format";
import FlagNotice from "./FlagNotice";

const t = translator.getFixedT(null, "applications");

function describeTerms(terms: NonNullable<SupportApplication["terms"]>): string {
    if (terms.kind === "card")
        return `Annual fee ${formatRupees(terms.keyFacts.annualFeeWithGst)} with GST`;
    const { amount, tenureMonths, aprPct, emi } = terms.quote;
    return `${t("loanSize", { amount, count: tenureMonths })} at ${aprPct}% APR, with an EMI of ${formatRupees(emi)}`;
}

interface ApplicationCardProps {
    application: SupportApplication;
    isSelected: boolean;
}

export default function ApplicationCard({ application, isSelected }: ApplicationCardProps) {
    const { id, productName, lenderName, lenderRef, status, terms, rejection, flag, timeline } =
        application;
    return (
        <article className="card stack">
            <header className="split">
                <div>
                    <h3>{productName}</h3>
                    <small>
                        {lenderName}
                        {lenderRef !== null && ` · ${lenderRef}`}
                    </small>
                </div>
                <Badge>{t(`statuses.${status}`)}</Badge>
            </header>
            {flag && <FlagNotice applicationId={id} flag={flag} />}
            {terms && <p>{describeTerms(terms)}</p>}
            {rejection && <p className="notice tone-negative">{rejection.reason}</p>}
            <ol className="timeline">
                {timeline.map(({ step, occurredAt }) => (
                    <li key={step} className="split">
                        {t(`statuses.${step}`)}
                        <small>{formatDateTime(occurredAt)}</small>
                    </li>
                ))}
            </ol>
            {!isSelected && <a href={`#/assistance/${id}`}>Open this application’s thread</a>}
        </article>
    );
}
