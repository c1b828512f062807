import type { ReactElement } from 'react';
import { Switch as PlatformSwitch } from 'react-native';

import { useColors } from '../../providers/ThemeProvider';

interface SwitchProps {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
    accessibilityLabel: string;
}

export function Switch({ isOn, onChange, accessibilityLabel }: SwitchProps): ReactElement {
    const colors = useColors();
    return (
        <PlatformSwitch
            accessibilityLabel={accessibilityLabel}
            value={isOn}
            onValueChange={onChange}
            trackColor={{ false: colors.unsavedSpot, true: colors.tint }}
            thumbColor={colors.onSlate}
        />
    );
}
