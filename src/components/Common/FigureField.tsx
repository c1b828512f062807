import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import type { FigureFormat } from '../../domain/input/figure';
import { useAdapters } from '../../providers/AdaptersContext';
import { FormTextField } from './TextField';

/** Only these keyboards have a minus sign. */
const SIGNED_KEYBOARDS = { ios: 'numbers-and-punctuation', android: 'numeric' } as const;

interface FigureFieldProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    label: string;
    format: FigureFormat;
}

export function FigureField<Values extends FieldValues, Output>({
    format,
    ...fieldProps
}: FigureFieldProps<Values, Output>): ReactElement {
    const { platform } = useAdapters();
    return (
        <FormTextField
            {...fieldProps}
            suffix={format.symbol}
            autoCorrect={false}
            keyboardType={format.min < 0 ? SIGNED_KEYBOARDS[platform] : 'decimal-pad'}
        />
    );
}
