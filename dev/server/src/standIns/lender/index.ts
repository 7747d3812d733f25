import type { StandIn } from "../standIn";
import { CONTROL_PATH } from "./control";
import { registerControlRoutes } from "./controlRoutes";
import { registerLenderEndpoints } from "./endpoints";

/** Acts as every partner lender. The seed stores its address as each partner's endpoint. */
export const lenderStandIn: StandIn = {
    page: { title: "Lenders", path: CONTROL_PATH },
    registerRoutes(server, environment) {
        registerControlRoutes(server, environment);
        server.register((scope, _options, done) => {
            registerLenderEndpoints(scope, environment);
            done();
        });
    },
};
