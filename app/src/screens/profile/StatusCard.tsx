import type { LucideIcon } from "lucide-react-native";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Badge from "../../components/Badge";
import Card from "../../components/Card";
import IconTile from "../../components/IconTile";

interface StatusCardProps {
    icon: LucideIcon;
    title: string;
    badge?: ComponentProps<typeof Badge>;
    children: ReactNode;
}

/** The card of one device or consent. The group's label tells its buttons from its neighbours'. */
export default function StatusCard({ icon, title, badge, children }: StatusCardProps) {
    return (
        <View role="group" aria-label={title}>
            <Card className="gap-3">
                <View className="flex-row items-center gap-3">
                    <IconTile icon={icon} />
                    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
                        <AppText variant="row" className="shrink">
                            {title}
                        </AppText>
                        {badge && <Badge {...badge} />}
                    </View>
                </View>
                {children}
            </Card>
        </View>
    );
}
