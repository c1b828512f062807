/** A long computation that yields between its stages, where a service can let the UI run. */
export type Stages<Result> = Generator<void, Result, void>;

/** Blocks until the last stage ends. Services use `runStages`, which does not. */
export function runStagesSync<Result>(stages: Stages<Result>): Result {
    let step = stages.next();
    while (!step.done) {
        step = stages.next();
    }
    return step.value;
}
