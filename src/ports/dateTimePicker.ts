/** The system's date or time picker. It opens when it mounts, and calls one of the callbacks. */
export interface DateTimePickerProps {
    mode: 'date' | 'time';
    value: Date;
    onConfirm: (value: Date) => void;
    onDismiss: () => void;
}
