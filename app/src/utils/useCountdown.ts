import { useEffect, useState } from "react";

/** Counts against a deadline, because timers pause while the user is in the messages app. */
export function useCountdown(durationSeconds: number) {
    const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
    const [startedAt, setStartedAt] = useState(Date.now);

    useEffect(() => {
        const timer = setInterval(() => {
            const remaining = Math.max(
                0,
                durationSeconds - Math.floor((Date.now() - startedAt) / 1000),
            );
            setRemainingSeconds(remaining);
            if (remaining === 0) clearInterval(timer);
        }, 250);
        return () => clearInterval(timer);
    }, [durationSeconds, startedAt]);

    function restartCountdown(): void {
        setRemainingSeconds(durationSeconds);
        setStartedAt(Date.now());
    }
    return { remainingSeconds, restartCountdown };
}
