import type { ProductSummary } from "@seedhi/core/api/applications";
import HandCoins from "lucide-react-native/icons/hand-coins";
import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import CardArt from "../cards/CardArt";

interface ProductHeadingProps {
    product: ProductSummary;
    isOnGradient?: boolean;
    trailing?: ReactNode;
}

export default function ProductHeading({
    product,
    isOnGradient = false,
    trailing,
}: ProductHeadingProps) {
    return (
        <View className="flex-row items-center gap-3">
            {product.category === "card" ? (
                <View className={isOnGradient ? "rounded-lg border border-white/40" : ""}>
                    <CardArt card={{ id: product.productId }} width={64} />
                </View>
            ) : (
                <View className="h-10 w-16 items-center justify-center rounded-lg bg-brand-tint">
                    <Icon icon={HandCoins} tone="brand" size={22} />
                </View>
            )}
            <View className="flex-1">
                <AppText variant="row" tone={isOnGradient ? "inverse" : "ink"}>
                    {product.productName}
                </AppText>
                <AppText variant="meta" tone={isOnGradient ? "inverse" : "muted"}>
                    {product.lenderName}
                </AppText>
            </View>
            {trailing}
        </View>
    );
}
