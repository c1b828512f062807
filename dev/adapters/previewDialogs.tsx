import { useEffect, useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';

import { AppText } from '../../src/components/Common/AppText';
import { Button } from '../../src/components/Common/Button';
import { Card } from '../../src/components/Common/Card';
import type { Confirmation, Dialogs } from '../../src/ports/dialogs';
import { ThemeProvider } from '../../src/providers/ThemeProvider';
import { createStyleHook } from '../../src/theme/createStyleHook';

interface OpenDialog extends Confirmation {
    resolve: (isConfirmed: boolean) => void;
}

let showDialog: (dialog: OpenDialog) => void;

/** Stands in for the system's alerts, which do nothing in a browser. */
export const previewDialogs: Dialogs = {
    requestConfirmation: (confirmation) =>
        new Promise((resolve) => showDialog({ ...confirmation, resolve })),
};

const useStyles = createStyleHook((colors) => ({
    backdrop: { flex: 1, justifyContent: 'center', padding: 36, backgroundColor: colors.backdrop },
    dialog: { padding: 20, borderRadius: 20 },
}));

export function DialogHost(): ReactElement | null {
    const [dialog, setDialog] = useState<OpenDialog | null>(null);
    useEffect(() => {
        showDialog = setDialog;
    }, []);
    return (
        dialog && (
            <ThemeProvider>
                <Alert
                    {...dialog}
                    resolve={(isConfirmed) => {
                        setDialog(null);
                        dialog.resolve(isConfirmed);
                    }}
                />
            </ThemeProvider>
        )
    );
}

function Alert({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    resolve,
}: OpenDialog): ReactElement {
    const styles = useStyles();
    return (
        <Modal transparent onRequestClose={() => resolve(false)}>
            <View style={styles.backdrop}>
                <Card role="alertdialog" style={styles.dialog}>
                    <AppText variant="heading">{title}</AppText>
                    <AppText color="textSecondary">{message}</AppText>
                    <Button
                        label={confirmLabel}
                        variant={isDestructive ? 'destructive' : 'primary'}
                        onPress={() => resolve(true)}
                    />
                    <Button label={cancelLabel} variant="tonal" onPress={() => resolve(false)} />
                </Card>
            </View>
        </Modal>
    );
}
