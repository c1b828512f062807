import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Ridgelines } from './Ridgelines';
import { useStateStyles } from './states.style';

interface MessageCardProps extends PropsWithChildren {
    title: string;
    message: string;
    /** Shown in place of the ridgeline illustration, for a compact card. */
    icon?: IconName;
    iconColor?: ColorName;
}

/** An empty state or an explanation. Its children are the next actions. */
export function MessageCard({
    title,
    message,
    icon,
    iconColor = 'tint',
    children,
}: MessageCardProps): ReactElement {
    const styles = useStateStyles();
    return (
        <Card isFlush>
            {!icon && (
                <View style={styles.illustration}>
                    <Ridgelines />
                </View>
            )}
            <View style={styles.messageBody}>
                {icon && (
                    <View style={styles.messageIcon}>
                        <Icon name={icon} size={28} color={iconColor} />
                    </View>
                )}
                <AppText
                    role="heading"
                    variant={icon ? 'heading' : 'title'}
                    style={styles.centeredText}
                >
                    {title}
                </AppText>
                <AppText color="textSecondary" style={styles.centeredText}>
                    {message}
                </AppText>
                {children ? <View style={styles.messageActions}>{children}</View> : null}
            </View>
        </Card>
    );
}

interface ErrorCardProps extends PropsWithChildren {
    title: string;
    error: { message?: string };
    onRetry: () => void;
}

export function ErrorCard({ title, error, onRetry, children }: ErrorCardProps): ReactElement {
    return (
        <MessageCard
            icon="alert-circle-outline"
            iconColor="danger"
            title={title}
            message={error.message ?? ''}
        >
            <Button label="Try again" onPress={onRetry} />
            {children}
        </MessageCard>
    );
}

interface NoticeProps extends ViewProps {
    icon: IconName;
    iconColor: ColorName;
}

/** A compact card with an icon beside its children. */
export function Notice({ icon, iconColor, children, ...viewProps }: NoticeProps): ReactElement {
    const styles = useStateStyles();
    return (
        <Card isFlush style={styles.notice} {...viewProps}>
            <Icon name={icon} color={iconColor} />
            <View style={styles.fill}>{children}</View>
        </Card>
    );
}

/** A failure that stays beside the input that caused it. */
export function ErrorNotice({ message }: { message: string }): ReactElement {
    return (
        <Notice accessible role="alert" icon="alert-circle-outline" iconColor="danger">
            <AppText variant="label" color="danger" maxFontSizeMultiplier={1.5}>
                {message}
            </AppText>
        </Notice>
    );
}
