import type { Profile } from "@seedhi/core/api/profile";
import { isLatinName } from "@seedhi/core/rules/input/identity";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import DateField from "../../components/DateField";
import FormField from "../../components/FormField";
import type { ProfileFormValues } from "../../queries/account";
import { PAN_INPUT_PROPS } from "./profileForm";

interface ProfileFieldsProps {
    control: Control<ProfileFormValues>;
    /** The stored profile, when editing. */
    profile?: Profile;
}

export default function ProfileFields({ control, profile }: ProfileFieldsProps) {
    const { t } = useTranslation("auth");
    const name = useWatch({ control, name: "name" });

    function getLockProps(field: Profile["lockedFields"][number]) {
        return (
            profile?.lockedFields.includes(field) && {
                readOnly: true,
                hint: t("fields.lockedHint"),
            }
        );
    }

    return (
        <>
            <FormField
                control={control}
                name="name"
                label={t("fields.name")}
                hint={t("fields.nameHint")}
                autoComplete="name"
                autoCapitalize="words"
                autoCorrect={false}
                {...getLockProps("name")}
            />
            {!isLatinName(name) && (
                <FormField
                    control={control}
                    name="nameOnPan"
                    shouldUnregister
                    label={t("fields.nameOnPan")}
                    hint={t("fields.nameOnPanHint")}
                    autoCapitalize="words"
                    autoCorrect={false}
                    {...getLockProps("name")}
                />
            )}
            <DateField
                control={control}
                name="dob"
                label={t("fields.dob")}
                {...getLockProps("dob")}
            />
            <FormField
                control={control}
                name="pan"
                label={t("fields.pan")}
                placeholder={profile?.maskedPan}
                hint={t(profile ? "fields.panUnchangedHint" : "fields.panHint")}
                {...PAN_INPUT_PROPS}
                {...getLockProps("pan")}
            />
            <FormField
                control={control}
                name="pincode"
                label={t("fields.pincode")}
                inputMode="numeric"
                autoComplete="postal-code"
            />
        </>
    );
}
