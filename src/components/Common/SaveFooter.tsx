import { useRef, useState, type ReactElement } from 'react';

import { Button } from './Button';
import { ErrorNotice } from './MessageCard';

interface SaveFooterProps {
    label?: string;
    /** Rejects with the `ServiceFailure` of a mutation. */
    onSave: () => Promise<void>;
}

/** The save button of a form. It ignores a double tap, and shows why a save failed. */
export function SaveFooter({ label = 'Save', onSave }: SaveFooterProps): ReactElement {
    const isSavingRef = useRef(false);
    const [isSaving, setIsSaving] = useState(false);
    const [failureMessage, setFailureMessage] = useState<string | null>(null);

    async function handlePress(): Promise<void> {
        if (isSavingRef.current) {
            return;
        }
        isSavingRef.current = true;
        setIsSaving(true);
        setFailureMessage(null);
        try {
            await onSave();
        } catch (failure) {
            setFailureMessage(`Not saved. ${(failure as { message: string }).message}`);
        }
        isSavingRef.current = false;
        setIsSaving(false);
    }

    return (
        <>
            {failureMessage && <ErrorNotice message={failureMessage} />}
            <Button label={label} isLoading={isSaving} onPress={handlePress} />
        </>
    );
}
