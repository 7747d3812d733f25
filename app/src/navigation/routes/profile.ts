import EditProfileScreen from "../../screens/profile/EditProfileScreen";
import ProfileScreen from "../../screens/profile/ProfileScreen";
import type { ScreenMap } from "../types";

export type ProfileRoutes = { Profile: undefined; EditProfile: undefined };

export const profileScreens: ScreenMap<ProfileRoutes> = {
    Profile: ProfileScreen,
    EditProfile: EditProfileScreen,
};
