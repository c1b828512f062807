import { UserFacingError } from '../../domain/errors';

const BACKOFF_DELAYS_MS = [1000, 2000, 4000, 8000];

/** The library has no code for a rate limit, so only the message identifies one. */
function isQuotaError(error: unknown): boolean {
    return /quota/i.test(String(error));
}

function isPermissionError(error: unknown): boolean {
    return (error as { code?: string }).code === 'PERMISSION_ERROR';
}

function convertError(error: unknown): unknown {
    if (isQuotaError(error)) {
        return new UserFacingError('Health Connect is busy. Wait a few minutes, then try again.', {
            cause: error,
        });
    }
    if (isPermissionError(error)) {
        return new UserFacingError(
            'Health Connect refused access. Keep Ridgebook open while it reads, and check its permissions.',
            { cause: error },
        );
    }
    // AndroidX rejects the read of an unknown record id with this message.
    if (/No records/.test(String(error))) {
        return new UserFacingError('This workout is no longer in Health Connect.', {
            cause: error,
        });
    }
    return error;
}

/** Sends a read to Health Connect, and repeats it with exponential back-off on a quota error. */
export async function sendRequest<Result>(
    request: () => Promise<Result>,
    retryCount = 0,
): Promise<Result> {
    try {
        return await request();
    } catch (error) {
        if (!isQuotaError(error) || retryCount === BACKOFF_DELAYS_MS.length) {
            throw convertError(error);
        }
        await new Promise((resolve) => setTimeout(resolve, BACKOFF_DELAYS_MS[retryCount]));
        return sendRequest(request, retryCount + 1);
    }
}
