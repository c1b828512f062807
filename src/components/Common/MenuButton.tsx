import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useStateStyles } from './states.style';

export interface MenuAction {
    title: string;
    subtitle?: string;
    icon: IconName;
    isDestructive?: boolean;
    onPress: () => void;
}

interface MenuButtonProps {
    accessibilityLabel: string;
    title: string;
    icon?: IconName;
    actions: MenuAction[];
}

/** An icon button that opens a sheet of actions. */
export function MenuButton({
    accessibilityLabel,
    title,
    icon = 'dots-horizontal',
    actions,
}: MenuButtonProps): ReactElement {
    const styles = useStateStyles();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton
                icon={icon}
                accessibilityLabel={accessibilityLabel}
                onPress={() => setIsOpen(true)}
            />
            <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
                <View style={styles.menuRows}>
                    {actions.map((action) => (
                        <ListRow
                            key={action.title}
                            {...action}
                            trailing={null}
                            onPress={() => {
                                setIsOpen(false);
                                action.onPress();
                            }}
                        />
                    ))}
                </View>
            </Sheet>
        </>
    );
}
