import { throwIfCancelled } from '../domain/errors';
import type { Stages } from '../domain/stages';

const MAX_BLOCKING_MS = 16;

/**
 * Returns a function to await between the steps of a long computation. It gives the event loop a
 * turn once per frame, so the screen stays responsive and an `AbortSignal` can fire.
 */
export function createYielder(): () => Promise<void> {
    let lastYieldMs = Date.now();
    return async () => {
        if (Date.now() - lastYieldMs >= MAX_BLOCKING_MS) {
            await new Promise((resolve) => setTimeout(resolve, 0));
            lastYieldMs = Date.now();
        }
    };
}

/** Between two stages, it yields to the event loop and rejects if `signal` is aborted. */
export async function runStages<Result>(
    stages: Stages<Result>,
    signal?: AbortSignal,
): Promise<Result> {
    const yieldToEventLoop = createYielder();
    let step = stages.next();
    while (!step.done) {
        await yieldToEventLoop();
        throwIfCancelled(signal);
        step = stages.next();
    }
    return step.value;
}
