import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { HikeOverview } from '../../domain/hike';
import { useAdapters } from '../../providers/AdaptersContext';
import { useDeleteHikeMutation } from '../../store/hike.store';
import { IconButton } from '../Common/IconButton';
import { MenuButton, type MenuAction } from '../Common/MenuButton';
import { useToast } from '../Common/Toast';

export function HikeActions({
    overview: { hike, outline },
}: {
    overview: HikeOverview;
}): ReactElement {
    const navigation = useNavigation();
    const { dialogs } = useAdapters();
    const toast = useToast();
    const [deleteHike] = useDeleteHikeMutation();

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await dialogs.requestConfirmation({
            title: 'Delete this hike?',
            message: `“${hike.title}” will be removed from your journal with its route, notes, photos and videos. Its places are kept. This can’t be undone.`,
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed && toast.showResult(await deleteHike(hike.id), 'Hike deleted')) {
            navigation.goBack();
        }
    }

    const exportAction: MenuAction = {
        title: 'Export as GPX',
        icon: 'map-marker-path',
        onPress: () => navigation.navigate('GpxExport', { hikeId: hike.id }),
    };

    return (
        <>
            <IconButton
                icon="pencil-outline"
                accessibilityLabel="Edit"
                onPress={() => navigation.navigate('HikeEditor', { hikeId: hike.id })}
            />
            <MenuButton
                accessibilityLabel="More actions"
                title={hike.title}
                actions={[
                    ...(outline ? [exportAction] : []),
                    {
                        title: 'Delete hike',
                        icon: 'trash-can-outline',
                        isDestructive: true,
                        onPress: confirmDeletion,
                    },
                ]}
            />
        </>
    );
}
