import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import CreditCard from "lucide-react-native/icons/credit-card";
import Gauge from "lucide-react-native/icons/gauge";
import HandCoins from "lucide-react-native/icons/hand-coins";
import House from "lucide-react-native/icons/house";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../components/Icon";
import { useLanguageSync } from "../queries/profile";
import { useRefetchOnNewReport } from "../queries/score";
import { useThemeColor } from "../theme/colors";
import { useFontFamily } from "../theme/fonts";
import TabStack from "./TabStack";
import type { TabRoutes } from "./types";
import { useNotifications } from "./useNotifications";

const TAB_BAR_HEIGHT = 62;

const TABS = [
    { name: "HomeTab", screen: "Home", labelKey: "tabs.home", icon: House },
    { name: "ScoreTab", screen: "Score", labelKey: "tabs.score", icon: Gauge },
    { name: "CardsTab", screen: "Cards", labelKey: "tabs.cards", icon: CreditCard },
    { name: "LoansTab", screen: "Loans", labelKey: "tabs.loans", icon: HandCoins },
    { name: "MoneyTab", screen: "Money", labelKey: "tabs.money", icon: Wallet },
] as const;

const Tab = createBottomTabNavigator<TabRoutes>();

export default function TabNavigator() {
    useRefetchOnNewReport();
    useNotifications();
    useLanguageSync();
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();

    return (
        <Tab.Navigator
            screenOptions={{
                headerShown: false,
                tabBarLabelPosition: "below-icon",
                tabBarAllowFontScaling: false,
                tabBarInactiveTintColor: useThemeColor("muted"),
                tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
                tabBarLabelStyle: {
                    fontFamily: useFontFamily("semibold"),
                    fontSize: 12,
                    lineHeight: 18,
                },
            }}
        >
            {TABS.map(({ name, screen, labelKey, icon }) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    options={{
                        title: t(labelKey),
                        tabBarIcon: ({ focused }) => (
                            <Icon icon={icon} tone={focused ? "brand" : "muted"} size={24} />
                        ),
                    }}
                >
                    {() => <TabStack initialRouteName={screen} />}
                </Tab.Screen>
            ))}
        </Tab.Navigator>
    );
}
