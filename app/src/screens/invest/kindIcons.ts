import Landmark from "lucide-react-native/icons/landmark";
import ScrollText from "lucide-react-native/icons/scroll-text";

export const KIND_ICONS = { bond: ScrollText, fd: Landmark };
