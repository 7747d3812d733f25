import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import IconButton from "../../components/IconButton";
import { useIsSignedIn } from "../../queries/session";
import { useAppNavigation } from "../../utils/useAppNavigation";
import AlertsButton from "../alerts/AlertsButton";

/** The `actions` of every tab's `TabHeader`. */
export default function HeaderActions() {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const isSignedIn = useIsSignedIn();
    return (
        <>
            {isSignedIn && <AlertsButton />}
            <IconButton
                isRaised
                icon={UserRound}
                label={t("header.profile")}
                onPress={() => navigation.navigate("Profile")}
            />
        </>
    );
}
