/** An error whose `message` is written for the hiker and is shown unchanged. */
export class UserFacingError extends Error {
    override name = 'UserFacingError';
}

/** Thrown by long operations after their `AbortSignal` fires. It is never shown as a failure. */
export class CancellationError extends Error {
    override name = 'CancellationError';
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
    if (signal?.aborted) {
        throw new CancellationError('The operation was cancelled.');
    }
}

export const STORAGE_FULL_MESSAGE =
    'Not enough storage. Free up some space on your phone and try again.';

const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|out of space|enough space/i;

export function getUserMessage(
    error: unknown,
    fallbackMessage = 'Something went wrong on this phone. Please try again.',
): string {
    if (error instanceof UserFacingError) {
        return error.message;
    }
    if (DISK_FULL_PATTERN.test(String(error))) {
        return STORAGE_FULL_MESSAGE;
    }
    return fallbackMessage;
}
