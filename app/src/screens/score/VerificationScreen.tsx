import type { ChallengeAnswer } from "@seedhi/core/api/score";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import ErrorNotice from "../../components/ErrorNotice";
import type { ScreenProps } from "../../navigation/types";
import { listBureauScores, useAnswerChallenge, useScore } from "../../queries/score";
import AlternateMobileForm from "./verification/AlternateMobileForm";
import BureauOtpForm from "./verification/BureauOtpForm";
import type { ChallengeFormProps } from "./verification/challengeForm";
import DemographicsForm from "./verification/DemographicsForm";
import QuestionsForm from "./verification/QuestionsForm";

export default function VerificationScreen({ navigation, route }: ScreenProps<"Verification">) {
    const { bureau } = route.params;
    const { t } = useTranslation(["score", "credit"]);
    const overview = useScore().data;
    const challenge =
        overview && listBureauScores(overview).find((entry) => entry.bureau === bureau)?.challenge;
    const submission = useAnswerChallenge();

    useEffect(() => {
        if (!challenge) navigation.goBack();
    }, [challenge, navigation]);
    if (!challenge) return null;

    const values = { bureau: t(`credit:bureaus.${bureau}`) };
    const formProps: ChallengeFormProps = {
        onAnswer: (answer: ChallengeAnswer) => submission.mutate({ body: { bureau, answer } }),
        renderPage: (fields, submitForm) => (
            <DetailPage
                title={t("verification.title", values)}
                dock={
                    <>
                        <ErrorNotice error={submission.error} />
                        <Button
                            label={t("verification.submit", values)}
                            requiresNetwork
                            isLoading={submission.isPending}
                            onPress={submitForm}
                        />
                    </>
                }
            >
                <AppText tone="muted">
                    {t(`verification.prompts.${challenge.kind}`, values)}
                </AppText>
                {fields}
            </DetailPage>
        ),
    };

    switch (challenge.kind) {
        case "otp":
            return <BureauOtpForm {...formProps} />;
        case "alternate_mobile":
            return <AlternateMobileForm {...formProps} />;
        case "demographics":
            return <DemographicsForm {...formProps} />;
        case "questions":
            return (
                <QuestionsForm
                    key={challenge.questions[0]?.key}
                    questions={challenge.questions}
                    {...formProps}
                />
            );
    }
}
