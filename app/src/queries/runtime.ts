import { createContext, use, useEffect, useState } from "react";
import type { DeviceServices } from "../services/device";
import { startRuntime, type Runtime } from "../services/runtime";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useStartedRuntime(services: DeviceServices): Runtime | null {
    const [runtime, setRuntime] = useState<Runtime | null>(null);
    useEffect(() => {
        const startup = startRuntime(services);
        void startup.then(setRuntime);
        return () => void startup.then(({ stopRuntime }) => stopRuntime());
    }, [services]);
    return runtime;
}

export function useRuntime(): Runtime {
    const runtime = use(RuntimeContext);
    if (!runtime) throw new Error("useRuntime requires a RuntimeContext provider");
    return runtime;
}
