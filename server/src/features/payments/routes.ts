import { getAvailabilityEndpoint, refreshChargeEndpoint } from "@seedhi/core/api/payments";
import type { Context } from "../../context";
import type { Router } from "../../platform/router";
import { receiveChargeEvent, refreshCharge } from "./reconciliation";

export async function registerPaymentRoutes(router: Router, context: Context): Promise<void> {
    const { payments: gateway, bills, invest } = context.partners;

    router.addRoute(getAvailabilityEndpoint, () => ({
        payments: gateway !== null,
        bills: gateway !== null && bills !== null,
        invest: gateway !== null && invest !== null,
    }));
    router.addRoute(refreshChargeEndpoint, ({ userId, params }) =>
        refreshCharge(context, userId, params.id),
    );
    if (!gateway) return;

    await router.server.register((scope, _options, done) => {
        // The signature covers the exact bytes of the body.
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser(
            "application/json",
            { parseAs: "buffer" },
            (_request, body, onParsed) => onParsed(null, body),
        );
        scope.post<{ Body: Buffer }>(
            "/webhooks/payments",
            { schema: { hide: true } },
            async ({ body, headers }) => {
                const event = gateway.readEvent(body, headers as Record<string, string>);
                await receiveChargeEvent(context, event);
                return {};
            },
        );
        done();
    });
}
