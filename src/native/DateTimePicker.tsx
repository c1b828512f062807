import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { PickerDialog } from '../components/Common/PickerDialog';
import type { DateTimePickerProps } from '../ports/dateTimePicker';
import { useColors } from '../providers/ThemeProvider';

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
