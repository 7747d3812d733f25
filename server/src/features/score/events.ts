import type { Bureau } from "@seedhi/core/api/creditReport";
import { defineEvent } from "../../platform/events";

/** Published in the transaction that stores a `scored` or `too_new` report. */
export const reportStored = defineEvent<{ userId: string; bureau: Bureau; snapshotId: string }>(
    "score.reportStored",
);
