import type { Bureau } from "@seedhi/core/api/creditReport";
import type { BureauClient } from "./bureauClient";
import { createCibilClient } from "./cibil/client";
import { createCibilTransport } from "./cibil/transport";
import { createExperianClient } from "./experian/client";
import { createExperianTransport } from "./experian/transport";
import { cibilSchema, cibilTlsSchema, experianGatewaySchema, experianSchema } from "./settings";

export { bureauSettings, listBureauSettingIssues } from "./settings";

/** Returns the client of each configured bureau, CIBIL first. */
export function createBureauClients(config: Record<string, unknown>): Map<Bureau, BureauClient> {
    const clients = new Map<Bureau, BureauClient>();
    const cibil = cibilSchema.safeParse(config).data;
    if (cibil) {
        const transport = createCibilTransport(cibil, cibilTlsSchema.safeParse(config).data);
        clients.set("cibil", createCibilClient(transport, cibil.CIBIL_PRODUCT_ID));
    }
    const experian = experianSchema.safeParse(config).data;
    if (experian) {
        const transport = createExperianTransport(experianGatewaySchema.safeParse(config).data);
        clients.set("experian", createExperianClient(transport, experian));
    }
    return clients;
}
