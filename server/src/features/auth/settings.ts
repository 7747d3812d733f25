import { defineCountSetting } from "../../platform/settings";

export const authSettings = {
    // Generous, because a mobile carrier puts many subscribers behind one address.
    OTP_REQUESTS_PER_HOUR_PER_IP: defineCountSetting(1000),
};
