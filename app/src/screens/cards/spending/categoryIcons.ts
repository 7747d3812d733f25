import type { SpendCategory } from "@seedhi/core/api/cardSpend";
import type { LucideIcon } from "lucide-react-native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import Fuel from "lucide-react-native/icons/fuel";
import Globe from "lucide-react-native/icons/globe";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import House from "lucide-react-native/icons/house";
import Landmark from "lucide-react-native/icons/landmark";
import Plane from "lucide-react-native/icons/plane";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import Store from "lucide-react-native/icons/store";
import Utensils from "lucide-react-native/icons/utensils";
import Wallet from "lucide-react-native/icons/wallet";
import Zap from "lucide-react-native/icons/zap";

export const CATEGORY_ICONS: Record<SpendCategory, LucideIcon> = {
    online: ShoppingBag,
    groceries: ShoppingBasket,
    dining: Utensils,
    fuel: Fuel,
    travel: Plane,
    utilities: Zap,
    entertainment: Clapperboard,
    international: Globe,
    rent: House,
    insurance: ShieldCheck,
    education: GraduationCap,
    government: Landmark,
    "wallet-loads": Wallet,
    emi: CalendarClock,
    other: Store,
};
