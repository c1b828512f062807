import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { formatShortDate, formatTime } from '../../domain/formatDate';
import { useAdapters } from '../../providers/AdaptersContext';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './fields.style';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const PICKERS = [
    {
        mode: 'date',
        icon: 'calendar-blank-outline',
        placeholder: 'Date',
        formatValue: formatShortDate,
    },
    { mode: 'time', icon: 'clock-outline', placeholder: 'Time', formatValue: formatTime },
] as const;

interface DateTimeFieldProps extends FieldProps {
    /** An ISO timestamp, or null until the hiker has chosen one. */
    value: string | null;
    onChange: (value: string) => void;
    isOnCard?: boolean;
}

export function DateTimeField({
    value,
    onChange,
    isOnCard,
    ...fieldProps
}: DateTimeFieldProps): ReactElement {
    const styles = useFieldStyles();
    const { DateTimePicker } = useAdapters();
    const [openPicker, setOpenPicker] = useState<{ mode: 'date' | 'time'; value: Date } | null>(
        null,
    );

    function confirmValue(date: Date): void {
        setOpenPicker(null);
        // The pickers drop seconds, so an unchanged minute must keep the stored value.
        const isUnchanged =
            value !== null &&
            PICKERS.every(({ formatValue }) => formatValue(date) === formatValue(value));
        if (!isUnchanged) {
            onChange(date.toISOString());
        }
    }

    return (
        <Field {...fieldProps}>
            <View style={styles.row}>
                {PICKERS.map(({ mode, icon, placeholder, formatValue }) => (
                    <Touchable
                        key={mode}
                        accessibilityLabel={`${fieldProps.label} ${mode}: ${value ? formatValue(value) : 'not set'}`}
                        style={[
                            styles.pickerButton,
                            isOnCard && styles.outlined,
                            Boolean(fieldProps.errorMessage) && styles.invalid,
                        ]}
                        onPress={() => {
                            Keyboard.dismiss();
                            setOpenPicker({ mode, value: value ? new Date(value) : new Date() });
                        }}
                    >
                        <Icon name={icon} size={20} color="tint" />
                        <AppText color={value ? 'text' : 'textSecondary'}>
                            {value ? formatValue(value) : placeholder}
                        </AppText>
                    </Touchable>
                ))}
            </View>
            {openPicker && (
                <DateTimePicker
                    {...openPicker}
                    onConfirm={confirmValue}
                    onDismiss={() => setOpenPicker(null)}
                />
            )}
        </Field>
    );
}
