import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { RouteInsights } from '../../domain/insights/routeInsights';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon, type IconName } from '../Common/Icon';
import { useStyles } from './style';

export interface InsightsProps {
    insights: RouteInsights;
}

export function InsightCard({
    title,
    caption,
    children,
}: PropsWithChildren<{ title: string; caption?: string }>): ReactElement {
    const styles = useStyles();
    return (
        <Card>
            <View style={styles.cardHeading}>
                <AppText role="heading" variant="heading">
                    {title}
                </AppText>
                {caption ? (
                    <AppText variant="caption" color="textSecondary">
                        {caption}
                    </AppText>
                ) : null}
            </View>
            {children}
        </Card>
    );
}

interface InsightRowProps {
    icon: IconName;
    iconColor?: ColorName;
    title: string;
    subtitle: string;
    value: string;
}

export function InsightRow({
    icon,
    iconColor = 'tint',
    title,
    subtitle,
    value,
}: InsightRowProps): ReactElement {
    const styles = useStyles();
    return (
        <View accessible accessibilityLabel={`${title}: ${value}, ${subtitle}`} style={styles.item}>
            <View style={styles.badge}>
                <Icon name={icon} color={iconColor} />
            </View>
            <View style={styles.itemText}>
                <View style={styles.shrink}>
                    <AppText variant="bodyMedium">{title}</AppText>
                    <AppText variant="caption" color="textSecondary">
                        {subtitle}
                    </AppText>
                </View>
                <AppText variant="bodyBold">{value}</AppText>
            </View>
        </View>
    );
}

/** A horizontal bar that fills `fraction` of its parent. Its colour defaults to the tint. */
export function ProportionBar({
    fraction,
    color,
}: {
    fraction: number;
    color?: string;
}): ReactElement | null {
    const styles = useStyles();
    return fraction > 0 ? (
        <View
            style={[
                styles.bar,
                { width: `${fraction * 100}%` },
                color ? { backgroundColor: color } : null,
            ]}
        />
    ) : null;
}
