import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import { useSignOut } from "../../queries/auth";

export default function SignOutButton() {
    const { t } = useTranslation();
    const signOut = useSignOut();
    return (
        <Button
            label={t("actions.signOut")}
            variant="text"
            isLoading={signOut.isPending}
            onPress={signOut.mutate}
        />
    );
}
