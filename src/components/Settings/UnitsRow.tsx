import type { ReactElement } from 'react';

import type { UnitSystem } from '../../domain/settings';
import { useUnits, useUpdateSettingsMutation } from '../../store/settings.store';
import { Chip, ChipGroup } from '../Common/Chip';
import { ListRow } from '../Common/ListRow';
import { useToast } from '../Common/Toast';

export function UnitsRow(): ReactElement {
    const units = useUnits();
    const toast = useToast();
    const [updateSettings] = useUpdateSettingsMutation();

    function selectUnits(selectedUnits: UnitSystem): void {
        updateSettings({ units: selectedUnits }).unwrap().catch(toast.showError);
    }

    return (
        <ListRow
            icon="ruler"
            title="Units"
            trailing={
                <ChipGroup>
                    <Chip
                        isOnCard
                        label="Metric"
                        isSelected={units === 'metric'}
                        onPress={() => selectUnits('metric')}
                    />
                    <Chip
                        isOnCard
                        label="Imperial"
                        isSelected={units === 'imperial'}
                        onPress={() => selectUnits('imperial')}
                    />
                </ChipGroup>
            }
        />
    );
}
