import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { PickerDialog } from '../components/Common/PickerDialog';
import type { DateTimePickerProps } from '../ports/dateTimePicker';
import { useColors } from '../providers/ThemeProvider';

/** The range that Android's picker has by default. iOS's has no limit. */
const DATE_RANGE = { minimumDate: new Date(1900, 0, 1), maximumDate: new Date(2100, 11, 31) };

/** Opens the dialog once. The library's component reopens it whenever a callback changes. */
function AndroidPicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps): null {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode,
            value,
            onValueChange: (_event, date) => onConfirm(date),
            onDismiss,
        }),
    );
    useEffect(() => openDialog(), []);
    return null;
}

function IosPicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps): ReactElement {
    const colors = useColors();
    const [selectedDate, setSelectedDate] = useState(value);
    return (
        <PickerDialog onConfirm={() => onConfirm(selectedDate)} onDismiss={onDismiss}>
            <SystemPicker
                {...DATE_RANGE}
                mode={mode}
                display={mode === 'date' ? 'inline' : 'spinner'}
                value={selectedDate}
                accentColor={colors.tint}
                onValueChange={(_event, date) => setSelectedDate(date)}
            />
        </PickerDialog>
    );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
