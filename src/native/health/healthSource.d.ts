import type { HealthSource } from '../../ports/healthSource';

/** One file per platform keeps each library out of the other's bundle, where loading it can throw. */
export declare const healthSource: HealthSource;
