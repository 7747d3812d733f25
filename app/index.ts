import { registerRootComponent } from "expo";
import { createElement } from "react";
import App from "./App";
import { requireHttpsUrl } from "./src/services/apiUrl";
import { createDeviceServices } from "./src/services/device";

const services = createDeviceServices(requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { services }));
