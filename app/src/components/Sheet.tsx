import {
    BottomSheetBackdrop,
    BottomSheetModal,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "./AppText";
import IconButton from "./IconButton";

export interface SheetProps {
    title: string;
    isOpen: boolean;
    onClose: () => void;
    /** For content with its own vertical gesture, such as the picker wheel of iOS. */
    isDraggedByHandleOnly?: boolean;
    /** Rendered in a portal outside the navigator, so pass navigation in as callbacks. */
    children?: ReactNode;
}

function renderBackdrop(props: BottomSheetBackdropProps) {
    return (
        <BottomSheetBackdrop
            {...props}
            accessible={false}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={0.4}
        />
    );
}

// The default background and handle announce themselves as sliders, in English.
function renderBackground({ style }: BottomSheetBackgroundProps) {
    return <View style={style} className="pointer-events-none rounded-t-4xl bg-card" />;
}

function renderHandle() {
    return (
        <View className="items-center pt-3">
            <View className="h-1 w-10 rounded-full bg-line" />
        </View>
    );
}

export default function Sheet({
    title,
    isOpen,
    onClose,
    isDraggedByHandleOnly = false,
    children,
}: SheetProps) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const modalRef = useRef<BottomSheetModal>(null);
    const isPresented = useRef(false);
    const handleBackPress = useEffectEvent(() => {
        onClose();
        return true;
    });

    useEffect(() => {
        // Dismissing a modal that is not presented stops it from opening again.
        if (isOpen) modalRef.current?.present();
        else if (isPresented.current) modalRef.current?.dismiss();
        isPresented.current = isOpen;

        if (!isOpen || Platform.OS !== "android") return;
        const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress);
        return () => subscription.remove();
    }, [isOpen]);

    function handleDismiss(): void {
        const wasDismissedByGesture = isPresented.current;
        isPresented.current = false;
        if (wasDismissedByGesture) onClose();
    }

    return (
        <BottomSheetModal
            ref={modalRef}
            onDismiss={handleDismiss}
            topInset={insets.top + 16}
            keyboardBlurBehavior="restore"
            enableContentPanningGesture={!isDraggedByHandleOnly}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            backdropComponent={renderBackdrop}
            backgroundComponent={renderBackground}
            handleComponent={renderHandle}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    className="gap-4 px-5"
                    style={{ paddingBottom: insets.bottom + 24 }}
                >
                    <View className="-mr-3 flex-row items-center gap-2">
                        <AppText variant="heading" role="heading" aria-level={2} className="flex-1">
                            {title}
                        </AppText>
                        <IconButton icon={X} label={t("actions.close")} onPress={onClose} />
                    </View>
                    {children}
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}
