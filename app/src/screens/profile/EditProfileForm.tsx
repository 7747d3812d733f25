import type { Profile } from "@seedhi/core/api/profile";
import { formatTypedDate } from "@seedhi/core/rules/input/date";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import DetailPage from "../../components/DetailPage";
import ErrorNotice from "../../components/ErrorNotice";
import { useSaveProfile } from "../../queries/account";
import { useSchemaForm } from "../../utils/useSchemaForm";
import ProfileFields from "../shared/ProfileFields";
import { editProfileFormSchema } from "../shared/profileForm";

interface EditProfileFormProps {
    profile: Profile;
    onSaved: () => void;
}

export default function EditProfileForm({ profile, onSaved }: EditProfileFormProps) {
    const { t } = useTranslation(["auth", "common"]);
    const profileSave = useSaveProfile();
    const { control, submitForm } = useSchemaForm(
        editProfileFormSchema,
        {
            name: profile.name,
            nameOnPan: profile.nameOnPan ?? undefined,
            dob: formatTypedDate(profile.dob),
            pan: "",
            pincode: profile.pincode,
            bureauConsent: false,
        },
        (body) => profileSave.mutate({ body }, { onSuccess: onSaved }),
    );

    const dock = (
        <>
            <ErrorNotice error={profileSave.error} />
            <Button
                label={t("common:actions.save")}
                requiresNetwork
                isLoading={profileSave.isPending}
                onPress={submitForm}
            />
        </>
    );

    return (
        <DetailPage title={t("editProfile.title")} dock={dock}>
            <ProfileFields control={control} profile={profile} />
        </DetailPage>
    );
}
