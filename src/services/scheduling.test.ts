import { CancellationError } from '../domain/errors';
import { runStages } from './scheduling';

function* countStages(stageCount, onStage) {
    for (let index = 0; index < stageCount; index++) {
        onStage(index);
        yield;
    }
    return stageCount;
}

afterEach(() => jest.restoreAllMocks());

test('runStages resolves with the result of the last stage', async () => {
    await expect(runStages(countStages(3, jest.fn()))).resolves.toBe(3);
});

test('runStages gives the event loop a turn after a stage that takes a frame', async () => {
    const events = [];
    jest.spyOn(Date, 'now').mockImplementation(() => events.length * 100);
    setTimeout(() => events.push('timer'), 0);
    await runStages(countStages(2, (index) => events.push(`stage ${index}`)));
    expect(events).toEqual(['stage 0', 'timer', 'stage 1']);
});

test('runStages starts no stage after the signal is aborted', async () => {
    const controller = new AbortController();
    const onStage = jest.fn(() => controller.abort());
    await expect(runStages(countStages(3, onStage), controller.signal)).rejects.toThrow(
        CancellationError,
    );
    expect(onStage).toHaveBeenCalledTimes(1);
});
