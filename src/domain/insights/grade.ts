import type { RouteSample } from './sample';

export const GRADE_BANDS = ['gentle', 'steep', 'verySteep'] as const;
export type GradeBand = (typeof GRADE_BANDS)[number];

export const GRADE_BAND_LABELS: Record<GradeBand, string> = {
    gentle: 'Under 10 %',
    steep: '10–20 %',
    verySteep: 'Over 20 %',
};

export interface GradeRun {
    band: GradeBand;
    fromM: number;
    toM: number;
}

/** A descent has the band of an equally steep ascent. The band follows the displayed percentage. */
export function getGradeBand(grade: number): GradeBand {
    const percent = Math.round(Math.abs(grade) * 100);
    if (percent < 10) {
        return 'gentle';
    }
    return percent < 20 ? 'steep' : 'verySteep';
}

/** Divides the profile into consecutive stretches of one band. */
export function listGradeRuns(profile: RouteSample[]): GradeRun[] {
    const runs: GradeRun[] = [];
    profile.forEach(({ distanceM, grade }, index) => {
        const band = getGradeBand(grade ?? 0);
        const toM = (distanceM + (profile[index + 1]?.distanceM ?? distanceM)) / 2;
        const lastRun = runs.at(-1);
        if (lastRun?.band === band) {
            lastRun.toM = toM;
        } else {
            runs.push({ band, fromM: lastRun?.toM ?? 0, toM });
        }
    });
    return runs;
}
