import { useState, type ReactElement } from 'react';

import { PickerDialog } from '../../src/components/Common/PickerDialog';
import { formatIsoDate, formatTime } from '../../src/domain/formatDate';
import type { DateTimePickerProps } from '../../src/ports/dateTimePicker';
import { FONTS } from '../../src/theme/typography';

const INPUT_STYLE = {
    padding: 16,
    border: 'none',
    background: 'none',
    fontFamily: FONTS.medium,
    fontSize: 24,
};

export function PreviewDateTimePicker({
    mode,
    value,
    onConfirm,
    onDismiss,
}: DateTimePickerProps): ReactElement {
    const [texts, setTexts] = useState({ date: formatIsoDate(value), time: formatTime(value) });
    const isComplete = texts.date !== '' && texts.time !== '';
    return (
        <PickerDialog
            onConfirm={
                isComplete ? () => onConfirm(new Date(`${texts.date}T${texts.time}`)) : onDismiss
            }
            onDismiss={onDismiss}
        >
            <input
                aria-label={`Choose a ${mode}`}
                type={mode}
                max={mode === 'date' ? '9999-12-31' : undefined}
                value={texts[mode]}
                style={INPUT_STYLE}
                onChange={(event) => setTexts({ ...texts, [mode]: event.target.value })}
            />
        </PickerDialog>
    );
}
