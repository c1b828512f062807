import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import type { DurationInput } from '../../domain/input/duration';
import { Field, FieldRow } from './Field';
import { TextBox } from './TextBox';

interface DurationFieldProps {
    ref?: Ref<TextInput>;
    value: DurationInput;
    onChange: (value: DurationInput) => void;
    errorMessage?: string;
    isOnCard?: boolean;
}

export function DurationField({
    ref,
    value,
    onChange,
    errorMessage,
    isOnCard,
}: DurationFieldProps): ReactElement {
    const boxProps = {
        inputMode: 'numeric',
        placeholder: '0',
        isInvalid: Boolean(errorMessage),
        isOnCard,
    } as const;
    return (
        <Field label="Duration" errorMessage={errorMessage}>
            <FieldRow>
                <TextBox
                    {...boxProps}
                    ref={ref}
                    accessibilityLabel="Hours"
                    suffix="h"
                    value={value.hours}
                    onChangeText={(hours) => onChange({ ...value, hours })}
                />
                <TextBox
                    {...boxProps}
                    accessibilityLabel="Minutes"
                    suffix="min"
                    value={value.minutes}
                    onChangeText={(minutes) => onChange({ ...value, minutes })}
                />
            </FieldRow>
        </Field>
    );
}
