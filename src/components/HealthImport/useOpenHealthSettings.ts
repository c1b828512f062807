import { useAdapters } from '../../providers/AdaptersContext';
import { useToast } from '../Common/Toast';

export function useOpenHealthSettings(): () => void {
    const { healthSource } = useAdapters();
    const toast = useToast();
    return () => {
        healthSource
            .openSettings()
            .catch(() => toast.showError({ message: 'That couldn’t be opened on this phone.' }));
    };
}
