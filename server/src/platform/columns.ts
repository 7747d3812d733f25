import { bigint, customType, timestamp } from "drizzle-orm/pg-core";

export const bytesColumn = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** Has no database default: the value comes from `context.clock`. */
export const instantColumn = () => timestamp({ withTimezone: true });

/** `integer` overflows at ₹2.14 crore. */
export const paiseColumn = () => bigint({ mode: "number" });
