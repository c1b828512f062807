import { getCalendars } from 'expo-localization';

import type { Weekday } from '../domain/stats/types';

const MONDAY = 1;

export function getFirstWeekday(): Weekday {
    // expo-localization counts from 1 for Sunday, and gives null when the system has no answer.
    const { firstWeekday } = getCalendars()[0];
    return firstWeekday ? ((firstWeekday - 1) as Weekday) : MONDAY;
}
