import { BACKUP_SCENARIOS } from './backup';
import { GAZETTEER_SCENARIOS } from './gazetteer';
import { GPX_SCENARIOS } from './gpx';
import { HEALTH_SCENARIOS } from './health';
import { INSIGHTS_SCENARIOS } from './insights';
import { JOURNAL_SCENARIOS } from './journal';
import { MAP_SCENARIOS } from './map';
import { MEDIA_SCENARIOS } from './media';
import { PRIVACY_SCENARIOS } from './privacy';
import type { Scenario } from './scenario';

export const SCENARIOS: Record<string, Scenario | undefined> = {
    ...INSIGHTS_SCENARIOS,
    ...JOURNAL_SCENARIOS,
    ...BACKUP_SCENARIOS,
    ...MAP_SCENARIOS,
    ...MEDIA_SCENARIOS,
    ...PRIVACY_SCENARIOS,
    ...GAZETTEER_SCENARIOS,
    ...GPX_SCENARIOS,
    ...HEALTH_SCENARIOS,
};
