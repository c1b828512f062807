import type { ReactElement } from 'react';

import { parseTimingInput, type TimingInput } from '../../domain/gpx/timingInput';
import { DateTimeField } from '../Common/DateTimeField';
import { DurationField } from '../Common/DurationField';
import { TrackNote } from './TrackNote';

interface TimingFieldsProps {
    value: TimingInput;
    onChange: (value: TimingInput) => void;
    showsErrors: boolean;
}

export function TimingFields({ value, onChange, showsErrors }: TimingFieldsProps): ReactElement {
    const errors = showsErrors ? parseTimingInput(value).errors : {};
    return (
        <>
            <TrackNote
                icon="clock-edit-outline"
                text="This track has no usable times. When did you walk it, and for how long?"
            />
            <DateTimeField
                isOnCard
                label="Start"
                value={value.startAt}
                errorMessage={errors.startAt}
                onChange={(startAt) => onChange({ ...value, startAt })}
            />
            <DurationField
                isOnCard
                value={value.duration}
                errorMessage={errors.duration}
                onChange={(duration) => onChange({ ...value, duration })}
            />
        </>
    );
}
