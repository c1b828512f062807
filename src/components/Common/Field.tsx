import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { useFieldStyles } from './fields.style';

export interface FieldProps {
    label: string;
    errorMessage?: string;
    hint?: string;
}

/** The label above an input, and its error or hint below. */
export function Field({
    label,
    errorMessage,
    hint,
    children,
}: PropsWithChildren<FieldProps>): ReactElement {
    const styles = useFieldStyles();
    return (
        <View style={styles.field}>
            <AppText variant="labelBold" color="textSecondary">
                {label}
            </AppText>
            {children}
            {errorMessage ? (
                <AppText role="alert" aria-live="polite" variant="caption" color="danger">
                    {errorMessage}
                </AppText>
            ) : null}
            {hint && !errorMessage ? (
                <AppText variant="caption" color="textSecondary">
                    {hint}
                </AppText>
            ) : null}
        </View>
    );
}

/** At the default font scale. */
const MIN_COLUMN_WIDTH = 120;

/** Inputs side by side in equal columns, or stacked when the text is large. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
    const styles = useFieldStyles();
    const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => (
                <View style={[styles.column, { flexBasis }]}>{child}</View>
            ))}
        </View>
    );
}
