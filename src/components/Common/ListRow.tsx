import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useLayoutStyles } from './layout.style';
import { Touchable } from './Touchable';
import { useShowsLeadingIcons } from './useTextRelativeWidth';

interface ListRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    /** Shown in place of `icon`. */
    leading?: ReactNode;
    /** Shown in place of the chevron of a pressable row. Null shows nothing. */
    trailing?: ReactNode;
    onPress?: () => void;
    /** Makes the row a checkbox. */
    isChecked?: boolean;
    isDisabled?: boolean;
    isDestructive?: boolean;
    accessibilityLabel?: string;
}

export function ListRow({
    title,
    subtitle,
    icon,
    leading,
    trailing,
    onPress,
    isChecked,
    isDisabled,
    isDestructive,
    accessibilityLabel,
}: ListRowProps): ReactElement {
    const styles = useLayoutStyles();
    const showsLeadingIcons = useShowsLeadingIcons();
    const isCheckbox = isChecked !== undefined;
    const content = (
        <>
            {showsLeadingIcons &&
                (leading ??
                    (icon && <Icon name={icon} color={isDestructive ? 'danger' : 'tint'} />))}
            <View style={styles.rowContent}>
                <View style={styles.rowText}>
                    <AppText variant="bodyMedium" color={isDestructive ? 'danger' : 'text'}>
                        {title}
                    </AppText>
                    {subtitle ? (
                        <AppText variant="caption" color="textSecondary">
                            {subtitle}
                        </AppText>
                    ) : null}
                </View>
                {trailing}
            </View>
            {isCheckbox && <CheckMark isChecked={isChecked} />}
            {onPress && !isCheckbox && trailing === undefined && (
                <Icon name="chevron-right" color="textSecondary" />
            )}
        </>
    );
    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable
            role={isCheckbox ? 'checkbox' : 'button'}
            aria-checked={isChecked}
            accessibilityLabel={accessibilityLabel}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.row}
        >
            {content}
        </Touchable>
    );
}

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
    return (
        <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isChecked ? 'tint' : 'textSecondary'}
        />
    );
}
