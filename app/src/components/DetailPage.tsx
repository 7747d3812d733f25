import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "./AppText";
import IconButton from "./IconButton";
import PageFrame, { type PageContentProps } from "./PageFrame";

interface DetailPageProps extends PageContentProps {
    title: string;
    headerAction?: ReactNode;
}

/** An inner screen: a back arrow and a title above the content. */
export default function DetailPage({ title, headerAction, ...contentProps }: DetailPageProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const header = (
        <View className="min-h-16 flex-row items-center gap-1 px-2">
            <IconButton
                icon={ArrowLeft}
                label={t("actions.back")}
                onPress={() => navigation.goBack()}
            />
            <AppText variant="heading" role="heading" numberOfLines={2} className="flex-1 pr-3">
                {title}
            </AppText>
            {headerAction}
        </View>
    );
    return <PageFrame header={header} {...contentProps} />;
}
