import type { SignIn } from "@seedhi/core/api/auth";
import type { DeletionSummary } from "@seedhi/core/api/privacy";
import type { DeviceServices } from "./device";
import type { KeyValueStore } from "./device/secureStore";
import { createObservableValue } from "./observableValue";
import { createUserStorage, wipeUserStorage } from "./userStorage";

export const SESSION_KEY = "session";
export const ONBOARDING_DRAFT_KEY = "onboarding-draft";

export interface Session extends SignIn {
    cacheKey: string;
}

/** Why a session ended without the user signing out. It is an error code. */
type EndReason = "session_ended" | "locked";

interface SessionState {
    session: Session | null;
    endReason: EndReason | null;
    /** The navigator's key, so that no screen state outlives a session. */
    endedSessionCount: number;
    /** Set when this device requests deletion. It outlives the wipe, in memory only. */
    deletionSummary: DeletionSummary | null;
}

export async function loadSessionStore(services: DeviceServices) {
    const { secureStore, cipher } = services;
    // Android can invalidate its keystore. The session is then unreadable and the user signs in.
    const storedSession = await secureStore.getItem(SESSION_KEY).catch(() => null);
    const { getValue, setValue, subscribe } = createObservableValue<SessionState>({
        session: storedSession === null ? null : (JSON.parse(storedSession) as Session),
        endReason: null,
        endedSessionCount: 0,
        deletionSummary: null,
    });
    const getSession = () => getValue().session;

    async function saveSession(session: Session): Promise<void> {
        setValue({ ...getValue(), session, endReason: null });
        await secureStore.setItem(SESSION_KEY, JSON.stringify(session));
    }

    async function wipeUserData(): Promise<void> {
        await Promise.all([
            secureStore.removeItem(SESSION_KEY),
            secureStore.removeItem(ONBOARDING_DRAFT_KEY),
            wipeUserStorage(services),
        ]);
    }

    return {
        getValue,
        subscribe,
        getSession,
        startSession: async (signIn: SignIn): Promise<void> => {
            await wipeUserData();
            await saveSession({ ...signIn, cacheKey: await cipher.generateKey() });
        },
        updateSession: async (changes: Partial<SignIn>): Promise<void> => {
            const session = getSession();
            if (session) await saveSession({ ...session, ...changes });
        },
        endSession: async (endReason: EndReason | null = null): Promise<void> => {
            if (!getSession()) return;
            setValue({
                session: null,
                endReason,
                endedSessionCount: getValue().endedSessionCount + 1,
                deletionSummary: endReason === "locked" ? getValue().deletionSummary : null,
            });
            await wipeUserData();
        },
        setDeletionSummary: (deletionSummary: DeletionSummary | null): void =>
            setValue({ ...getValue(), deletionSummary }),
        openUserStorage: (): KeyValueStore => {
            const cacheKey = getSession()?.cacheKey;
            if (cacheKey === undefined) throw new Error("openUserStorage requires a session");
            return createUserStorage(services, cacheKey, () => getSession()?.cacheKey === cacheKey);
        },
    };
}

export type SessionStore = Awaited<ReturnType<typeof loadSessionStore>>;
