import type { FastifyInstance } from "fastify";
import * as z from "zod";
import type { StandInEnvironment } from "../standIn";
import { bindRecord, fileNameSchema, openRecords, type BureauRecord } from "./records";

const FILES_PATH = "/bureau/files";

/** An omitted name or date of birth is taken from the first search by `phone`. */
const bindingSchema = z.object({
    file: fileNameSchema,
    phone: z.string(),
    name: z.string().optional(),
    dob: z.iso.date().optional(),
    reportDate: z.iso.date().optional(),
});

/** Routes that no bureau has. Tests and the seed use them to choose a file and to count pulls. */
export function registerControlRoutes(
    server: FastifyInstance,
    environment: StandInEnvironment,
): void {
    server.put<{ Params: { pan: string } }>(`${FILES_PATH}/:pan`, ({ params, body }, reply) => {
        const binding = bindingSchema.safeParse(body);
        if (!binding.success) return reply.status(400).send(z.prettifyError(binding.error));
        return reply.send(bindRecord(environment, { ...binding.data, pan: params.pan }));
    });
    server.get<{ Params: { pan: string } }>(`${FILES_PATH}/:pan`, ({ params }, reply) => {
        const record = openRecords(environment).get(params.pan);
        return reply.send(record ?? { pullCounts: { cibil: 0, experian: 0 } });
    });
}

/** Makes both bureaus hold the named file for `pan`, tied to `phone`. */
export async function bindBureauFile(
    standInUrl: string,
    { pan, ...binding }: z.input<typeof bindingSchema> & { pan: string },
): Promise<void> {
    const response = await fetch(`${standInUrl}${FILES_PATH}/${pan}`, {
        method: "PUT",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(binding),
    });
    const text = await response.text();
    if (!response.ok)
        throw new Error(`Binding a bureau file returned HTTP ${response.status}: ${text}`);
}

/** Returns the number of pulls that each bureau received for `pan`, and CIBIL's last OTP. */
export async function fetchBureauActivity(
    standInUrl: string,
    pan: string,
): Promise<Pick<BureauRecord, "pullCounts" | "otp">> {
    const response = await fetch(`${standInUrl}${FILES_PATH}/${pan}`);
    return (await response.json()) as BureauRecord;
}
