import {
    Children,
    Fragment,
    isValidElement,
    type PropsWithChildren,
    type ReactElement,
} from 'react';
import { View, type ViewProps } from 'react-native';

import { useLayoutStyles } from './layout.style';

interface CardProps extends ViewProps {
    /** Removes the padding and the gap between children. */
    isFlush?: boolean;
}

export function Card({ isFlush, style, ...viewProps }: CardProps): ReactElement {
    const styles = useLayoutStyles();
    return <View style={[styles.card, !isFlush && styles.cardPadding, style]} {...viewProps} />;
}

export function Divider(): ReactElement {
    return <View style={useLayoutStyles().divider} />;
}

/** A card of rows with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
    return (
        <Card isFlush>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <Divider />}
                        {row}
                    </Fragment>
                ))}
        </Card>
    );
}

/** One row of a virtualised list whose rows together look like a `RowGroup`. */
export function ListCell({
    isFirst,
    isLast,
    children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
    const styles = useLayoutStyles();
    return (
        <View
            style={[
                styles.listCell,
                isFirst && styles.firstListCell,
                isLast && styles.lastListCell,
            ]}
        >
            {!isFirst && <Divider />}
            {children}
        </View>
    );
}
