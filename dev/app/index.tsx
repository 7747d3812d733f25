import App from "@seedhi/app/App";
import { createDeviceServices, type DeviceServices } from "@seedhi/app/src/services/device";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { browserDocuments } from "./browser/documents";
import { browserFileExport } from "./browser/fileExport";
import { browserNotifications } from "./browser/notifications";
import { browserPaymentPage } from "./browser/paymentPage";
import PhoneColumn from "./browser/PhoneColumn";
import { browserSecureStore } from "./browser/secureStore";

const deviceServices = createDeviceServices(String(process.env.EXPO_PUBLIC_API_URL));

const browserServices: DeviceServices = {
    ...deviceServices,
    secureStore: browserSecureStore,
    notifications: browserNotifications,
    documents: browserDocuments,
    fileExport: browserFileExport,
    paymentPage: browserPaymentPage,
};

function DevApp() {
    if (Platform.OS !== "web") return <App services={deviceServices} />;
    return (
        <PhoneColumn>
            <App services={browserServices} />
        </PhoneColumn>
    );
}

registerRootComponent(DevApp);
