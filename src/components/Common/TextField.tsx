import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

type TextFieldProps = FieldProps & TextBoxProps;

export function TextField({
    label,
    errorMessage,
    hint,
    ...boxProps
}: TextFieldProps): ReactElement {
    return (
        <Field label={label} errorMessage={errorMessage} hint={hint}>
            <TextBox accessibilityLabel={label} isInvalid={Boolean(errorMessage)} {...boxProps} />
        </Field>
    );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
}

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    return (
        <TextField
            ref={ref}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            errorMessage={fieldState.error?.message}
            {...fieldProps}
        />
    );
}
