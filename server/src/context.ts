import type PgBoss from "pg-boss";
import type { Config } from "./config";
import type { Feature } from "./feature";
import type { Partners } from "./partners";
import type { Cipher } from "./platform/cipher";
import type { Clock } from "./platform/clock";
import type { Database } from "./platform/database";
import type { Logger } from "./platform/logger";

/** The dependencies of server code. Every service function takes it as its first parameter. */
export interface Context {
    config: Config;
    db: Database;
    boss: PgBoss;
    clock: Clock;
    cipher: Cipher;
    partners: Partners;
    features: Feature[];
    log: Logger;
}
