import * as z from "zod";
import type { StandIn } from "../standIn";
import { deliverText, listTexts } from "./outbox";

const USERNAME = "seedhi";
const PASSWORD = "stand-in-sms-password";

const sendSmsQuerySchema = z.object({
    username: z.literal(USERNAME),
    password: z.literal(PASSWORD),
    to: z.string(),
    text: z.string(),
    "meta-data": z.string().regex(/^\?smpp\?dlt_entity_id=\d+&dlt_template_id=\d+$/),
});

function extractMobile(phone: string): string {
    return phone.replace(/\D/g, "").slice(-10);
}

/** Kannel's `sendsms` interface, and `GET /sms` to read what was sent. */
export const smsStandIn: StandIn = {
    getSettings: (standInUrl) => ({
        SMS_URL: `${standInUrl}/cgi-bin/sendsms`,
        SMS_USERNAME: USERNAME,
        SMS_PASSWORD: PASSWORD,
        SMS_SENDER_ID: "SEEDHI",
        SMS_DLT_ENTITY_ID: "1100000000000000001",
        SMS_DLT_TEMPLATE_ID: "1100000000000000002",
    }),
    registerRoutes(server, environment) {
        server.get("/cgi-bin/sendsms", (request, reply) => {
            const query = sendSmsQuerySchema.safeParse(request.query);
            if (!query.success) return reply.status(403).send("Authorization failed for sendsms");

            deliverText(environment, { to: extractMobile(query.data.to), text: query.data.text });
            return reply.status(202).send("0: Accepted for delivery");
        });

        server.get<{ Querystring: { phone?: string } }>("/sms", ({ query: { phone } }) =>
            listTexts(environment).filter(
                ({ to }) => phone === undefined || to === extractMobile(phone),
            ),
        );
    },
};
