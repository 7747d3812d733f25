import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { serverDirectory } from "../../paths";
import { lenderEventSchema, submissionSchema } from "./protocol";

const manual = readFileSync(join(serverDirectory, "../docs/lender-protocol.md"), "utf8");
const [submission, ...events] = [...manual.matchAll(/```json\n(.*?)```/gs)].map(([, json]) =>
    JSON.parse(json),
);

test("the documented application has exactly the fields that are sent", () => {
    expect(submissionSchema.encode(submissionSchema.parse(submission))).toEqual(submission);
});

test("the documented webhooks are accepted", () => {
    expect(events.map((event) => lenderEventSchema.parse(event).type)).toEqual([
        "application.updated",
        "offer.created",
    ]);
});
