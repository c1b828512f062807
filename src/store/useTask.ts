import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { CancellationError, getUserMessage } from '../domain/errors';
import type { Progress, TaskOptions } from '../domain/progress';
import type { ServiceContext } from '../services/context';
import { journalApi, type Tag } from './api';

export type TaskOutcome<Result> =
    | { status: 'succeeded'; result: Result }
    | { status: 'failed'; message: string }
    | { status: 'cancelled' };

export interface Task<Argument, Result> {
    isRunning: boolean;
    progress: Progress | null;
    /** Never rejects. A call while the task is running is cancelled, so a double tap is harmless. */
    start: (argument: Argument) => Promise<TaskOutcome<Result>>;
    cancel: () => void;
}

/**
 * Runs a long service with progress and cancellation, and cancels it on unmount. Both parameters
 * must be module constants. The tags are invalidated whatever the outcome, because an interrupted
 * task may have committed some of its items.
 */
export function useTask<Argument, Result>(
    callService: (
        context: ServiceContext,
        argument: Argument,
        options: TaskOptions,
    ) => Promise<Result>,
    invalidatedTags: readonly Tag[],
): Task<Argument, Result> {
    const dispatch = useDispatch<ThunkDispatch<unknown, ServiceContext, UnknownAction>>();
    const controllerRef = useRef<AbortController | null>(null);
    const [isRunning, setIsRunning] = useState(false);
    const [progress, setProgress] = useState<Progress | null>(null);

    const cancel = useCallback(() => controllerRef.current?.abort(), []);
    useEffect(() => cancel, [cancel]);

    const start = useCallback(
        async (argument: Argument): Promise<TaskOutcome<Result>> => {
            if (controllerRef.current) {
                return { status: 'cancelled' };
            }
            controllerRef.current = new AbortController();
            const options = { signal: controllerRef.current.signal, onProgress: setProgress };
            setIsRunning(true);
            try {
                const result = await dispatch((_dispatch, _getState, context) =>
                    callService(context, argument, options),
                );
                return { status: 'succeeded', result };
            } catch (error) {
                return error instanceof CancellationError
                    ? { status: 'cancelled' }
                    : { status: 'failed', message: getUserMessage(error) };
            } finally {
                controllerRef.current = null;
                dispatch(journalApi.util.invalidateTags([...invalidatedTags]));
                setIsRunning(false);
                setProgress(null);
            }
        },
        [callService, dispatch, invalidatedTags],
    );

    return { isRunning, progress, start, cancel };
}
