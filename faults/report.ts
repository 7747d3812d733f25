import { printTable } from "../bench/support/table";

const MAX_PRINTED_VIOLATIONS = 30;

/** Collects the figures and the violations of one run. */
export function createReport() {
    const figures = new Map<string, number>();
    const violations: string[] = [];

    function printProgress(message: string): void {
        console.log(`${process.uptime().toFixed(0).padStart(4)} s  ${message}`);
    }

    function addViolation(message: string): void {
        violations.push(message);
        if (violations.length <= MAX_PRINTED_VIOLATIONS) printProgress(`VIOLATION ${message}`);
    }

    return {
        printProgress,
        addViolation,
        hasViolations: () => violations.length > 0,
        addToFigure: (name: string, amount = 1): void => {
            figures.set(name, (figures.get(name) ?? 0) + amount);
        },
        /** Records an exception from `work` as a violation. */
        runChecked: async (subject: string, work: () => Promise<void> | void): Promise<void> => {
            try {
                await work();
            } catch (error) {
                addViolation(`${subject}: ${String(error)}`);
            }
        },
        printSummary: (): void => {
            const names = [...figures.keys()].sort();
            printTable(names.map((name) => ({ Figure: name, Value: figures.get(name) ?? 0 })));
            console.log(`Violations: ${violations.length}`);
        },
    };
}

export type Report = ReturnType<typeof createReport>;
