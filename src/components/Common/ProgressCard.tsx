import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Progress } from '../../domain/progress';
import { useColors } from '../../providers/ThemeProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { useStateStyles } from './states.style';

interface ProgressCardProps {
    title: string;
    /** Null shows only the spinner. */
    progress: Progress | null;
    /** Replaces the label of `progress`. */
    detail?: string;
    onCancel?: () => void;
}

export function ProgressCard({
    title,
    progress,
    detail = progress?.label,
    onCancel,
}: ProgressCardProps): ReactElement {
    const styles = useStateStyles();
    const colors = useColors();
    const percent = progress?.totalCount
        ? Math.round((100 * progress.completedCount) / progress.totalCount)
        : 0;
    return (
        <Card>
            <View style={styles.progressTitle}>
                <View style={styles.fill}>
                    <AppText variant="heading">{title}</AppText>
                    {detail ? (
                        <AppText
                            variant="caption"
                            color="textSecondary"
                            numberOfLines={3}
                            maxFontSizeMultiplier={1.5}
                        >
                            {detail}
                        </AppText>
                    ) : null}
                </View>
                <ActivityIndicator aria-hidden color={colors.tint} />
            </View>
            {progress && (
                <View
                    accessible
                    role="progressbar"
                    accessibilityLabel={title}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={percent}
                    style={styles.progressTrack}
                >
                    <View style={[styles.progressFill, { width: `${percent}%` }]} />
                </View>
            )}
            {onCancel && <Button label="Cancel" variant="tonal" onPress={onCancel} />}
        </Card>
    );
}
