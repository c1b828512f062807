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
