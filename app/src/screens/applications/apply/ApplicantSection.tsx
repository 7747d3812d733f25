import type { ApplicationPreview } from "@seedhi/core/api/applications";
import { formatMobile } from "@seedhi/core/rules/input/identity";
import { formatRupees } from "@seedhi/core/rules/money";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import FactList from "../../../components/FactList";
import Section from "../../../components/Section";
import { useAppNavigation } from "../../../utils/useAppNavigation";
import { useDateFormat } from "../../../utils/useDateFormat";

interface ApplicantSectionProps {
    applicant: ApplicationPreview["applicant"];
}

export default function ApplicantSection({ applicant }: ApplicantSectionProps) {
    const { t } = useTranslation(["applications", "auth", "offers"]);
    const { formatDate } = useDateFormat();
    const navigation = useAppNavigation();
    const { name, dob, maskedPan, phone, pincode, income } = applicant;

    return (
        <Section title={t("apply.sharedTitle")}>
            <Card className="gap-3">
                <FactList
                    facts={[
                        { label: t("auth:fields.name"), value: name },
                        { label: t("auth:fields.dob"), value: formatDate(dob) },
                        { label: t("auth:fields.pan"), value: maskedPan },
                        { label: t("auth:fields.phone"), value: formatMobile(phone) },
                        { label: t("auth:fields.pincode"), value: pincode },
                    ]}
                />
                {income && (
                    <FactList
                        facts={[
                            {
                                label: t("applicant.income"),
                                value: formatRupees(income.monthlyIncome),
                            },
                            {
                                label: t("applicant.employment"),
                                value: t(`offers:employmentTypes.${income.employmentType}`),
                            },
                            income.employerName !== null && {
                                label: t("applicant.employer"),
                                value: income.employerName,
                            },
                            income.businessYears !== null && {
                                label: t("applicant.businessYears"),
                                value: String(income.businessYears),
                            },
                            {
                                label: t("applicant.existingEmis"),
                                value: formatRupees(income.existingEmis),
                            },
                        ]}
                    />
                )}
                <View className="mt-1 flex-row gap-3">
                    <Button
                        label={t("apply.edit")}
                        variant="secondary"
                        className="flex-1"
                        onPress={() => navigation.navigate("EditProfile")}
                    />
                    {income && (
                        <Button
                            label={t("apply.editIncome")}
                            variant="secondary"
                            className="flex-1"
                            onPress={() => navigation.navigate("Eligibility")}
                        />
                    )}
                </View>
            </Card>
        </Section>
    );
}
