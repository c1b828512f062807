export interface Confirmation {
    title: string;
    message: string;
    confirmLabel: string;
    /** Defaults to "Cancel". */
    cancelLabel?: string;
    isDestructive?: boolean;
}

/** The system's alerts. */
export interface Dialogs {
    requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}
