import type { Context } from "../context";

/** Lets a feature react to another without the publisher importing it. */
export interface DomainEvent<Payload> {
    name: string;
    /** Never set. It carries the payload type. */
    payloadType?: Payload;
}

export interface EventHandler {
    eventName: string;
    handle(context: Context, payload: unknown): Promise<void>;
}

export function defineEvent<Payload>(name: string): DomainEvent<Payload> {
    return { name };
}

export function handleEvent<Payload>(
    event: DomainEvent<Payload>,
    handle: (transaction: Context, payload: Payload) => Promise<void>,
): EventHandler {
    return { eventName: event.name, handle };
}

/** Runs every handler inside the caller's transaction. A handler enqueues a job for slow work. */
export async function publishEvent<Payload>(
    transaction: Context,
    event: DomainEvent<Payload>,
    payload: NoInfer<Payload>,
): Promise<void> {
    for (const handler of transaction.features.flatMap((feature) => feature.eventHandlers ?? [])) {
        if (handler.eventName === event.name) await handler.handle(transaction, payload);
    }
}
