import { CancellationError } from '../../domain/errors';
import { runNativeStep } from './steps';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startPendingStep(options) {
    const operation = {};
    const step = {
        label: 'Packing',
        runOperation: () => new Promise((resolve) => (operation.resolve = resolve)),
        getFraction: async () => 0.425,
        cancelOperation: jest.fn(async () => undefined),
    };
    return { step, operation, result: runNativeStep(step, options) };
}

test('a running native call reports its polled progress', async () => {
    const onProgress = jest.fn();
    const { operation, result } = startPendingStep({ onProgress });

    await jest.advanceTimersByTimeAsync(300);
    operation.resolve();
    await result;

    expect(onProgress).toHaveBeenLastCalledWith(
        expect.objectContaining({ label: 'Packing', completedCount: 42, totalCount: 100 }),
    );
});

test('a cancellation reaches the native call and waits for it to settle', async () => {
    const controller = new AbortController();
    const { step, operation, result } = startPendingStep({ signal: controller.signal });
    const onRejected = jest.fn();
    const settlement = result.catch(onRejected);

    controller.abort();
    await jest.advanceTimersByTimeAsync(300);
    expect(step.cancelOperation).toHaveBeenCalled();
    expect(onRejected).not.toHaveBeenCalled();

    operation.resolve();
    await settlement;
    expect(onRejected).toHaveBeenCalledWith(expect.any(CancellationError));
});
