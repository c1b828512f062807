import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../theme/metrics';
import { Button } from './Button';
import { useStateStyles } from './states.style';

interface PickerDialogProps extends PropsWithChildren {
    onConfirm: () => void;
    onDismiss: () => void;
}

/** The panel around a picker control that has no dialog of its own. */
export function PickerDialog({ onConfirm, onDismiss, children }: PickerDialogProps): ReactElement {
    const styles = useStateStyles();
    const insets = useSafeAreaInsets();
    return (
        <Modal transparent animationType="fade" onRequestClose={onDismiss}>
            <View style={styles.dialogBackdrop}>
                <Pressable
                    role="button"
                    accessibilityLabel="Close"
                    style={styles.fill}
                    onPress={onDismiss}
                />
                <View
                    style={[
                        styles.dialogPanel,
                        { paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) },
                    ]}
                >
                    <View style={styles.dialogControl}>{children}</View>
                    <Button label="Done" onPress={onConfirm} />
                </View>
            </View>
        </Modal>
    );
}
