import { CancellationError, UserFacingError } from '../domain/errors';

export const HEALTH_TIMEOUT_MS = 30_000;

interface WaitOptions {
    signal?: AbortSignal;
    /** Turns the timeout off, for a call that can wait for the hiker's answer in a dialog. */
    canShowDialog?: boolean;
}

function convertError(error: unknown): UserFacingError {
    return error instanceof UserFacingError
        ? error
        : new UserFacingError('Your phone’s health app reported an error.', { cause: error });
}

/** Neither store can cancel a call, so this stops waiting at the timeout or when `signal` fires. */
export function waitForHealthStore<Result>(
    response: Promise<Result>,
    { signal, canShowDialog }: WaitOptions = {},
): Promise<Result> {
    return new Promise((resolve, reject) => {
        const timer = canShowDialog ? undefined : setTimeout(rejectAsTimedOut, HEALTH_TIMEOUT_MS);
        function stopWaiting(): void {
            clearTimeout(timer);
            signal?.removeEventListener('abort', rejectAsCancelled);
        }
        function rejectAsTimedOut(): void {
            stopWaiting();
            reject(
                new UserFacingError(
                    'Your phone’s health app isn’t answering. Open it once, then try again.',
                ),
            );
        }
        function rejectAsCancelled(): void {
            stopWaiting();
            reject(new CancellationError('The wait for the health store was cancelled.'));
        }
        signal?.addEventListener('abort', rejectAsCancelled);
        if (signal?.aborted) {
            rejectAsCancelled();
        }
        response.then(resolve, (error) => reject(convertError(error))).finally(stopWaiting);
    });
}
