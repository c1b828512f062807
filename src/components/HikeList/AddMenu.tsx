import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MenuButton } from '../Common/MenuButton';

export function AddMenu(): ReactElement {
    const navigation = useNavigation();
    return (
        <MenuButton
            icon="tray-arrow-down"
            accessibilityLabel="More ways to add"
            title="Add to your journal"
            actions={[
                {
                    title: 'Import GPX files',
                    subtitle: 'Tracks from a watch, a GPS or another app',
                    icon: 'file-import-outline',
                    onPress: () => navigation.navigate('GpxImport', {}),
                },
                {
                    title: 'Add photos to many hikes',
                    subtitle: 'Sorted onto your hikes by when you took them',
                    icon: 'image-multiple-outline',
                    onPress: () => navigation.navigate('MediaBatch'),
                },
            ]}
        />
    );
}
