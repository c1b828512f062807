import type { PropsWithChildren, ReactElement } from 'react';
import { Text, View } from 'react-native';

import { getLabelWidth } from '../../../domain/map/markerLayout';
import { useStyles } from './style';

/** The width is an estimate, and a name of wide letters must not be cut. */
const LABEL_SLACK = 16;

interface LabelledSymbolProps extends PropsWithChildren {
    label: string;
    isStrong?: boolean;
    isLabelAbove?: boolean;
}

/** An empty row opposite balances the label, because both maps anchor a marker at its centre. */
export function LabelledSymbol({
    label,
    isStrong,
    isLabelAbove,
    children,
}: LabelledSymbolProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.symbol, isLabelAbove && styles.reversed]}>
            <View style={styles.labelRow} />
            {children}
            <View style={[styles.labelRow, { width: getLabelWidth(label) + LABEL_SLACK }]}>
                <Text
                    allowFontScaling={false}
                    numberOfLines={1}
                    style={[styles.label, isStrong && styles.strongLabel]}
                >
                    {label}
                </Text>
            </View>
        </View>
    );
}
