import type { Config } from "../config";
import { createBillNetwork } from "./bills";
import { createBureauClients } from "./bureau";
import { createInvestmentPlatform } from "./invest";
import { createLenderClient } from "./lender";
import { createPaymentGateway } from "./payments";
import { createSmsGateway } from "./sms";

export function createPartners(config: Config) {
    return {
        bureaus: createBureauClients(config),
        lender: createLenderClient(),
        payments: createPaymentGateway(config),
        bills: createBillNetwork(config),
        invest: createInvestmentPlatform(config),
        sms: createSmsGateway(config),
    };
}

export type Partners = ReturnType<typeof createPartners>;
