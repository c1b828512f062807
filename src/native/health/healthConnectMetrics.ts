import max from 'lodash/max';
import mean from 'lodash/mean';
import {
    aggregateRecord,
    readRecords,
    type AggregateResult,
    type ReadRecordsOptions,
    type RecordResult,
} from 'react-native-health-connect';

import type { HeartRateSample } from '../../domain/health/buildWorkoutRoute';
import { getTimeInterval } from '../../domain/health/candidate';
import {
    convertZeroToNull,
    type HealthMetric,
    type Workout,
    type WorkoutDetails,
} from '../../domain/health/workout';
import { sendRequest } from './healthConnectRequest';
import { parseInstantMs, parseInterval } from './healthConnectSession';

export const RECORD_TYPE_BY_METRIC = {
    distance: 'Distance',
    ascent: 'ElevationGained',
    energy: 'ActiveCaloriesBurned',
    heartRate: 'HeartRate',
} as const satisfies Record<HealthMetric, string>;

type MetricRecordType = (typeof RECORD_TYPE_BY_METRIC)[HealthMetric];
type TotalRecordType = Exclude<MetricRecordType, 'HeartRate'>;

/** A record may overrun its workout by this much. A longer one, such as a daily total, is foreign. */
const RECORD_TOLERANCE_MS = 60_000;
/** Records are selected by start time, and a heart rate record may start before the workout. */
const HEART_RATE_LOOKBACK_MS = 3_600_000;

/** The origin filter keeps a phone and a watch that both recorded from being added together. */
function getFilters(workout: Workout, lookbackMs = 0): ReadRecordsOptions {
    const { startMs, endMs } = getTimeInterval(workout);
    return {
        timeRangeFilter: {
            operator: 'between',
            startTime: new Date(startMs - lookbackMs).toISOString(),
            endTime: new Date(endMs).toISOString(),
        },
        dataOriginFilter: workout.dataOrigin ? [workout.dataOrigin] : [],
    };
}

function readAggregate<Type extends MetricRecordType>(
    recordType: Type,
    workout: Workout,
): Promise<AggregateResult<Type>> {
    return sendRequest(() => aggregateRecord({ recordType, ...getFilters(workout) }));
}

async function readAllRecords<Type extends MetricRecordType>(
    recordType: Type,
    options: ReadRecordsOptions,
): Promise<RecordResult<Type>[]> {
    const { records, pageToken } = await sendRequest(() => readRecords(recordType, options));
    return pageToken
        ? records.concat(await readAllRecords(recordType, { ...options, pageToken }))
        : records;
}

/** Sums the raw records when the aggregate is empty, as it is for an app without priority. */
async function readTotal<Type extends TotalRecordType>(
    recordType: Type,
    workout: Workout,
    getAggregateValue: (aggregate: AggregateResult<Type>) => number,
    getRecordValue: (record: RecordResult<Type>) => number,
): Promise<number | null> {
    const total = getAggregateValue(await readAggregate(recordType, workout));
    if (total > 0) {
        return total;
    }
    const { startMs, endMs } = getTimeInterval(workout);
    const records = await readAllRecords(recordType, getFilters(workout));
    const ownRecords = records.filter((record) => {
        const interval = parseInterval(record as RecordResult<TotalRecordType>);
        return Math.max(startMs - interval.startMs, interval.endMs - endMs) <= RECORD_TOLERANCE_MS;
    });
    return convertZeroToNull(ownRecords.reduce((sum, record) => sum + getRecordValue(record), 0));
}

export function readDistanceM(workout: Workout): Promise<number | null> {
    return readTotal(
        'Distance',
        workout,
        (aggregate) => aggregate.DISTANCE.inMeters,
        (record) => record.distance.inMeters,
    );
}

export function readAscentM(workout: Workout): Promise<number | null> {
    return readTotal(
        'ElevationGained',
        workout,
        (aggregate) => aggregate.ELEVATION_GAINED_TOTAL.inMeters,
        (record) => record.elevation.inMeters,
    );
}

export function readEnergyKcal(workout: Workout): Promise<number | null> {
    return readTotal(
        'ActiveCaloriesBurned',
        workout,
        (aggregate) => aggregate.ACTIVE_CALORIES_TOTAL.inKilocalories,
        (record) => record.energy.inKilocalories,
    );
}

export async function readHeartRateSamples(workout: Workout): Promise<HeartRateSample[]> {
    const { startMs, endMs } = getTimeInterval(workout);
    const records = await readAllRecords('HeartRate', getFilters(workout, HEART_RATE_LOOKBACK_MS));
    return records
        .flatMap((record) => record.samples)
        .map(({ time, beatsPerMinute }) => {
            const timeMs = parseInstantMs(time);
            return { startMs: timeMs, endMs: timeMs, bpm: beatsPerMinute };
        })
        .filter((sample) => sample.startMs >= startMs && sample.endMs <= endMs);
}

export async function readHeartRateSummary(
    workout: Workout,
): Promise<Pick<WorkoutDetails, 'avgHr' | 'maxHr'>> {
    const aggregate = await readAggregate('HeartRate', workout);
    if (aggregate.BPM_AVG > 0) {
        return { avgHr: aggregate.BPM_AVG, maxHr: aggregate.BPM_MAX };
    }
    const rates = (await readHeartRateSamples(workout)).map((sample) => sample.bpm);
    return { avgHr: convertZeroToNull(mean(rates)), maxHr: convertZeroToNull(max(rates)) };
}
