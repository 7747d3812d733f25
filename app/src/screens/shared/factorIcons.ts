import type { Factor } from "@seedhi/core/api/creditReport";
import type { LucideIcon } from "lucide-react-native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CreditCard from "lucide-react-native/icons/credit-card";
import Hourglass from "lucide-react-native/icons/hourglass";
import Layers from "lucide-react-native/icons/layers";
import ScanSearch from "lucide-react-native/icons/scan-search";

export const FACTOR_ICONS: Record<Factor, LucideIcon> = {
    payment_history: CalendarCheck,
    utilisation: CreditCard,
    credit_age: Hourglass,
    enquiries: ScanSearch,
    mix: Layers,
};
