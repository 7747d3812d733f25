import type { SignedInUser } from "@seedhi/dev-server/testing/apiClient";
import type { Environment } from "../environment";
import type { Random } from "../random";

export interface SimulatedUser extends SignedInUser {
    pan: string;
    random: Random;
}

/** What the API confirmed to a client. */
export interface Acknowledgement {
    /** Every record that the operation created. Any other record is a duplicate. */
    recordIds: string[];
    /** What a partner still does for the operation. The user does not wait for it. */
    partnerActivity?: Promise<void>;
    /** Reads the result through the API, and throws unless it matches the partners' records. */
    verifyResult: () => Promise<void>;
}

export type Operation = (environment: Environment, user: SimulatedUser) => Promise<Acknowledgement>;
