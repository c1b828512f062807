import { Input, type InputProps } from '@rneui/themed';
import { useState, type ReactElement, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { useFieldStyles } from './fields.style';

export interface TextBoxProps extends TextInputProps, Pick<InputProps, 'leftIcon' | 'rightIcon'> {
    ref?: Ref<TextInput>;
    /** A unit shown after the text. */
    suffix?: string;
    isInvalid?: boolean;
    /** Adds the outline that a box needs on a card. */
    isOnCard?: boolean;
}

export function TextBox({
    ref,
    suffix,
    isInvalid,
    isOnCard,
    onBlur,
    onFocus,
    ...inputProps
}: TextBoxProps): ReactElement {
    const styles = useFieldStyles();
    const [isFocused, setIsFocused] = useState(false);
    const suffixText = suffix ? (
        <AppText color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.suffix}>
            {suffix}
        </AppText>
    ) : undefined;
    return (
        <Input
            // The library's ref exposes TextInput's focus and blur under another type.
            ref={ref as InputProps['ref'] & undefined}
            rightIcon={suffixText}
            // iOS scrolls a form to its focused multiline input only if the input cannot scroll.
            scrollEnabled={false}
            inputContainerStyle={[
                isOnCard && styles.outlined,
                isFocused && styles.focused,
                isInvalid && styles.invalid,
            ]}
            inputStyle={[
                inputProps.multiline && styles.multiline,
                inputProps.readOnly && styles.readOnly,
            ]}
            onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
            }}
            onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
            }}
            {...inputProps}
        />
    );
}
