import { accountGroupSchema } from "@seedhi/core/api/creditReport";
import type { FactorEvidence } from "@seedhi/core/api/score";
import { useTranslation } from "react-i18next";
import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import Section from "../../../components/Section";
import { useAccountLabels } from "../../shared/useAccountLabels";

export default function MixEvidence({ accounts }: FactorEvidence) {
    const { t } = useTranslation("score");
    const { getLenderLabel, getAccountLabel } = useAccountLabels();
    const groups = accountGroupSchema.options
        .map((group) => ({
            group,
            members: accounts.filter((account) => account.isOpen && account.group === group),
        }))
        .filter(({ members }) => members.length > 0);

    if (groups.length === 0) return <Notice message={t("evidence.noOpenAccounts")} />;
    return groups.map(({ group, members }) => (
        <Section key={group} title={t(`evidence.groups.${group}`)}>
            <Card className="py-2">
                {members.map((account) => (
                    <ListRow
                        key={account.key}
                        isBare
                        title={getLenderLabel(account)}
                        subtitle={getAccountLabel(account)}
                    />
                ))}
            </Card>
        </Section>
    ));
}
