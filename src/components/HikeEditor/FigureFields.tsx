import { useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import {
    getFigureFormats,
    type FigureName,
    type HikeChanges,
    type HikeFormValues,
} from '../../domain/input/hikeForm';
import { useUnits } from '../../store/settings.store';
import { Button } from '../Common/Button';
import { FieldRow } from '../Common/Field';
import { FigureField } from '../Common/FigureField';
import { useStyles } from './style';

export function FigureFields({
    control,
}: {
    control: Control<HikeFormValues, unknown, HikeChanges>;
}): ReactElement {
    const styles = useStyles();
    const formats = getFigureFormats(useUnits());
    const [isExpanded, setIsExpanded] = useState(false);

    function renderField(name: FigureName, label: string): ReactElement {
        return <FigureField control={control} name={name} label={label} format={formats[name]} />;
    }

    return (
        <>
            <FieldRow>
                {renderField('distanceM', 'Distance')}
                {renderField('ascentM', 'Elevation gain')}
            </FieldRow>
            {isExpanded ? (
                <>
                    <FieldRow>
                        {renderField('descentM', 'Elevation loss')}
                        {renderField('maxAltM', 'Max altitude')}
                    </FieldRow>
                    <FieldRow>
                        {renderField('avgHr', 'Avg heart rate')}
                        {renderField('maxHr', 'Max heart rate')}
                    </FieldRow>
                    {renderField('energyKcal', 'Energy')}
                </>
            ) : (
                <Button
                    variant="link"
                    icon="chevron-down"
                    label="More figures"
                    style={styles.moreFigures}
                    onPress={() => setIsExpanded(true)}
                />
            )}
        </>
    );
}
