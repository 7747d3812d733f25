import type { LucideIcon } from "lucide-react-native";
import { Pressable } from "react-native";
import { useIsOnline } from "../utils/useIsOnline";
import AppText from "./AppText";
import Icon from "./Icon";
import Spinner from "./Spinner";

const VARIANTS = {
    primary: { surfaceClass: "min-h-14 bg-brand-fill", tone: "inverse" },
    secondary: { surfaceClass: "min-h-12 bg-brand-tint", tone: "brand" },
    text: { surfaceClass: "min-h-12", tone: "brand" },
    danger: { surfaceClass: "min-h-14 bg-negative-fill", tone: "inverse" },
    dangerText: { surfaceClass: "min-h-12", tone: "negative" },
    onGradient: { surfaceClass: "min-h-12 bg-black/25", tone: "inverse" },
} as const;

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANTS;
    icon?: LucideIcon;
    isLoading?: boolean;
    isDisabled?: boolean;
    /** Disables the button while offline. Set it on every payment and submission. */
    requiresNetwork?: boolean;
    className?: string;
}

export default function Button({
    label,
    onPress,
    variant = "primary",
    icon,
    isLoading = false,
    isDisabled = false,
    requiresNetwork = false,
    className = "",
}: ButtonProps) {
    const { surfaceClass, tone } = VARIANTS[variant];
    const isOnline = useIsOnline();
    const isUnavailable = isDisabled || (requiresNetwork && !isOnline);
    const isProminent = variant === "primary" || variant === "danger";

    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-busy={isLoading}
            disabled={isUnavailable || isLoading}
            onPress={() => onPress()}
            className={`flex-row items-center justify-center gap-2 rounded-2xl px-4 py-2 ${surfaceClass} ${isUnavailable ? "opacity-40" : "active:opacity-70"} ${className}`}
        >
            {isLoading ? (
                <Spinner tone={tone} size="small" />
            ) : (
                icon && <Icon icon={icon} tone={tone} size={18} />
            )}
            <AppText
                variant={isProminent ? "row" : "body"}
                weight="semibold"
                tone={tone}
                className="shrink text-center"
            >
                {label}
            </AppText>
        </Pressable>
    );
}
