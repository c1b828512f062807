import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

import type { Coordinate } from '../../domain/geo';
import type { PlaceDraft } from '../../domain/input/placeForm';
import { useAdapters } from '../../providers/AdaptersContext';
import { useCreatePlaceMutation } from '../../store/place.store';
import { DISCARD_CONFIRMATION } from '../Common/useDiscardGuard';
import { PlaceForm } from '../Places/PlaceForm';
import { PlacePicker } from './PlacePicker';

interface PlacePickerModalProps {
    routeStart?: Coordinate;
    selectedIds: string[];
    onToggle: (placeId: string) => void;
    onClose: () => void;
}

/** Covers the hike editor, which keeps its input, to choose places or create one. */
export function PlacePickerModal({
    routeStart,
    selectedIds,
    onToggle,
    onClose,
}: PlacePickerModalProps): ReactElement {
    const { dialogs } = useAdapters();
    const [createPlace] = useCreatePlaceMutation();
    const [draft, setDraft] = useState<PlaceDraft | null>(null);
    const [hasChanges, setHasChanges] = useState(false);

    async function closeForm(): Promise<void> {
        if (!hasChanges || (await dialogs.requestConfirmation(DISCARD_CONFIRMATION))) {
            setDraft(null);
        }
    }

    return (
        <Modal
            animationType="slide"
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={draft ? closeForm : onClose}
        >
            {draft ? (
                <PlaceForm
                    draft={draft}
                    onDirtyChange={setHasChanges}
                    onCancel={closeForm}
                    onSave={async (changes) => {
                        onToggle(await createPlace(changes).unwrap());
                        onClose();
                    }}
                />
            ) : (
                <PlacePicker
                    routeStart={routeStart}
                    selectedIds={selectedIds}
                    onToggle={onToggle}
                    onCreate={(name) => setDraft({ name })}
                    onClose={onClose}
                />
            )}
        </Modal>
    );
}
