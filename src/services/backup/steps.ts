import { InsufficientSpaceError } from '../../domain/backup/errors';
import { throwIfCancelled } from '../../domain/errors';
import type { TaskOptions } from '../../domain/progress';
import type { ServiceContext } from '../context';
import { createYielder } from '../scheduling';

const POLL_INTERVAL_MS = 200;

/** Covers zip headers and block rounding, and keeps the phone's storage from filling completely. */
const SPACE_MARGIN_BYTES = 50_000_000;

/** Reports a fraction from 0 to 1, lets the screen update, and throws after a cancellation. */
export type ProgressReporter = (fraction: number) => Promise<void>;

/** Starts a step of a task. Its progress is reported in whole percent. */
export function startStep(label: string, { signal, onProgress }: TaskOptions): ProgressReporter {
    throwIfCancelled(signal);
    const yieldToEventLoop = createYielder();
    let reportedPercent = 0;
    onProgress?.({ label, completedCount: 0, totalCount: 100 });
    return async (fraction) => {
        const percent = Math.min(100, Math.floor(fraction * 100));
        if (percent > reportedPercent && !signal?.aborted) {
            reportedPercent = percent;
            onProgress?.({ label, completedCount: percent, totalCount: 100 });
        }
        await yieldToEventLoop();
        throwIfCancelled(signal);
    };
}

/** Starts a step whose progress cannot be measured, which a `totalCount` of 0 signals. */
export function startUnmeasuredStep(label: string, { signal, onProgress }: TaskOptions): void {
    throwIfCancelled(signal);
    onProgress?.({ label, completedCount: 0, totalCount: 0 });
}

interface NativeStep {
    label: string;
    runOperation: () => Promise<void>;
    getFraction: () => Promise<number>;
    cancelOperation?: () => Promise<void>;
}

/**
 * Runs one long native call and polls its progress. After a cancellation it still waits for the
 * call to settle, so that the caller never deletes files that are being written.
 */
export async function runNativeStep(step: NativeStep, options: TaskOptions): Promise<void> {
    const reportProgress = startStep(step.label, options);
    let isSettled = false;
    const pollOperation = async (): Promise<void> => {
        if (options.signal?.aborted) {
            await step.cancelOperation?.();
            return;
        }
        const fraction = await step.getFraction();
        if (!isSettled) {
            await reportProgress(fraction);
        }
    };
    // A failed poll only skips one progress update.
    const timer = setInterval(() => pollOperation().catch(() => undefined), POLL_INTERVAL_MS);
    try {
        await step.runOperation();
    } finally {
        isSettled = true;
        clearInterval(timer);
        throwIfCancelled(options.signal);
    }
}

/** For a native call that writes one file and reports no progress of its own. */
export async function getWrittenFraction(
    { fileStore }: ServiceContext,
    fileUri: string,
    expectedSizeBytes: number,
): Promise<number> {
    return ((await fileStore.getFileSize(fileUri)) ?? 0) / expectedSizeBytes;
}

export async function requireFreeSpace(
    { fileStore }: ServiceContext,
    sizeBytes: number,
): Promise<void> {
    const freeBytes = await fileStore.getFreeSpaceBytes();
    const requiredBytes = sizeBytes + SPACE_MARGIN_BYTES;
    if (freeBytes !== null && freeBytes < requiredBytes) {
        throw new InsufficientSpaceError(requiredBytes, freeBytes);
    }
}
