import { HEALTH_SCENARIOS } from './health';
import { JOURNAL_SCENARIOS } from './journal';
import type { Scenario } from './scenario';

export const SCENARIOS: Record<string, Scenario | undefined> = {
    ...JOURNAL_SCENARIOS,
    ...HEALTH_SCENARIOS,
};
