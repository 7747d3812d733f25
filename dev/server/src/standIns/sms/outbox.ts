import { randomUUID } from "node:crypto";
import type { StandInEnvironment } from "../standIn";

const MAX_STORED_TEXTS = 5000;

export interface SentText {
    /** The ten-digit mobile number. */
    to: string;
    text: string;
}

/** Delivers a text to the developer. A bureau stand-in sends its own OTP through this too. */
export function deliverText({ openStore, printLine }: StandInEnvironment, message: SentText): void {
    const outbox = openStore<SentText>("sms");
    outbox.set(randomUUID(), message);
    const [oldestKey = ""] = outbox.keys();
    if (outbox.size > MAX_STORED_TEXTS) outbox.delete(oldestKey);
    printLine(`SMS to ${message.to}: ${message.text}`);
}

/** Newest first. */
export function listTexts({ openStore }: StandInEnvironment): SentText[] {
    return [...openStore<SentText>("sms").values()].reverse();
}

/** Reads the OTP in the latest text to `phone` from a running stand-in server. */
export async function fetchLatestOtp(standInUrl: string, phone: string): Promise<string> {
    const response = await fetch(`${standInUrl}/sms?phone=${encodeURIComponent(phone)}`);
    const [latest] = (await response.json()) as SentText[];
    const otp = latest?.text.match(/\d{6}/)?.[0];
    if (!otp) throw new Error(`No OTP was sent to ${phone}`);
    return otp;
}
