import { randomUUID } from "node:crypto";
import {
    listMessagesEndpoint,
    sendMessageEndpoint,
    type Message,
} from "@seedhi/core/api/assistance";
import type { MemoryServer } from "./memoryServer";

export function buildMessage(body: string, expertName: string | null = null): Message {
    const sender = expertName === null ? "user" : "expert";
    return { id: randomUUID(), sender, expertName, body, sentAt: "2027-01-08T04:30:00.000Z" };
}

export function addAssistanceRecords(server: MemoryServer): void {
    const messages: Message[] = [];
    server.setHandler(listMessagesEndpoint, () => ({ messages }));
    server.setHandler(sendMessageEndpoint, ({ body: { body } }) => {
        messages.push(buildMessage(body));
        return { messages };
    });
}
