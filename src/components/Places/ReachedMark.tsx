import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../Common/Icon';

export function ReachedMark({ isReached }: { isReached: boolean }): ReactElement | null {
    return isReached ? (
        <View accessible role="img" accessibilityLabel="Reached">
            <Icon name="check-circle" size={24} color="tint" />
        </View>
    ) : null;
}
