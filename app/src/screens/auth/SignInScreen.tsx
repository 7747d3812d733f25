import { requestOtpEndpoint } from "@seedhi/core/api/auth";
import { ApiError, hasErrorCode } from "@seedhi/core/api/errors";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import FormField from "../../components/FormField";
import GradientCard from "../../components/GradientCard";
import Logo from "../../components/Logo";
import PageFrame from "../../components/PageFrame";
import TabHeader from "../../components/TabHeader";
import type { ScreenProps } from "../../navigation/types";
import { useRequestOtp } from "../../queries/auth";
import { useSessionState } from "../../queries/session";
import { useSchemaForm } from "../../utils/useSchemaForm";
import LanguageSwitch from "../shared/LanguageSwitch";
import BenefitList from "./BenefitList";

export default function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
    const { t } = useTranslation(["auth", "common"]);
    const { endReason } = useSessionState();
    const otpRequest = useRequestOtp();
    const { control, submitForm } = useSchemaForm(
        requestOtpEndpoint.body,
        { phone: "" },
        requestOtp,
    );

    function requestOtp(body: { phone: string }): void {
        const openOtpScreen = () => navigation.navigate("Otp", body);
        // After "too soon", the OTP that was sent seconds ago is still valid.
        otpRequest.mutate(
            { body },
            {
                onSuccess: openOtpScreen,
                onError: (error) => hasErrorCode(error, "otp_resend_too_soon") && openOtpScreen(),
            },
        );
    }

    const dock = (
        <>
            <ErrorNotice error={otpRequest.error ?? (endReason && new ApiError(endReason))} />
            <FormField
                control={control}
                name="phone"
                label={t("fields.phone")}
                prefix="+91"
                inputMode="tel"
                autoComplete="tel"
                onSubmitEditing={submitForm}
            />
            <Button
                label={t("signIn.submit")}
                className="mt-2"
                isLoading={otpRequest.isPending}
                onPress={submitForm}
            />
            <Button
                label={t("signIn.browse")}
                variant="text"
                className="-mb-2"
                onPress={() => navigation.popTo("Tabs")}
            />
        </>
    );

    return (
        <PageFrame isTinted dock={dock}>
            <TabHeader
                eyebrow={t("signIn.eyebrow")}
                title={t("common:appName")}
                actions={<LanguageSwitch />}
            />
            <GradientCard variant="blue" className="flex-row items-center gap-2">
                <View className="flex-1 gap-2">
                    <AppText variant="title" tone="inverse">
                        {t("signIn.headline")}
                    </AppText>
                    <AppText tone="inverse">{t("signIn.subhead")}</AppText>
                </View>
                <Logo size={72} />
            </GradientCard>
            <BenefitList />
        </PageFrame>
    );
}
