import ConsentsScreen from "../../screens/profile/ConsentsScreen";
import DeleteAccountScreen from "../../screens/profile/DeleteAccountScreen";
import DevicesScreen from "../../screens/profile/DevicesScreen";
import DisclosuresScreen from "../../screens/profile/DisclosuresScreen";
import EditProfileScreen from "../../screens/profile/EditProfileScreen";
import LegalScreen from "../../screens/profile/LegalScreen";
import ProfileScreen from "../../screens/profile/ProfileScreen";
import type { ScreenMap } from "../types";

export type ProfileRoutes = {
    Profile: undefined;
    EditProfile: undefined;
    Consents: undefined;
    Disclosures: undefined;
    Devices: undefined;
    Legal: undefined;
    DeleteAccount: undefined;
};

export const profileScreens: ScreenMap<ProfileRoutes> = {
    Profile: () => ProfileScreen,
    EditProfile: () => EditProfileScreen,
    Consents: () => ConsentsScreen,
    Disclosures: () => DisclosuresScreen,
    Devices: () => DevicesScreen,
    Legal: () => LegalScreen,
    DeleteAccount: () => DeleteAccountScreen,
};
