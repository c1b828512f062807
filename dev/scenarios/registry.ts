import { HEALTH_SCENARIOS } from './health';
import { INSIGHTS_SCENARIOS } from './insights';
import { JOURNAL_SCENARIOS } from './journal';
import type { Scenario } from './scenario';

export const SCENARIOS: Record<string, Scenario | undefined> = {
    ...INSIGHTS_SCENARIOS,
    ...JOURNAL_SCENARIOS,
    ...HEALTH_SCENARIOS,
};
