import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { getAltitudeFormat } from '../../domain/input/hikeForm';
import {
    createPlaceFormSchema,
    getPlaceFormValues,
    type PlaceChanges,
    type PlaceDraft,
} from '../../domain/input/placeForm';
import { PLACE_KIND_LABELS, PLACE_KINDS } from '../../domain/place';
import { useUnits } from '../../store/settings.store';
import { Chip, ChipGroup } from '../Common/Chip';
import { Field } from '../Common/Field';
import { FigureField } from '../Common/FigureField';
import { StackHeader } from '../Common/Header';
import { PLACE_KIND_ICONS } from '../Common/PlaceBadge';
import { SaveFooter } from '../Common/SaveFooter';
import { Screen, ScrollContent } from '../Common/Screen';
import { FormTextField } from '../Common/TextField';

interface PlaceFormProps {
    draft: PlaceDraft;
    onDirtyChange: (isDirty: boolean) => void;
    onCancel: () => void;
    /** Rejects with a message for the hiker. */
    onSave: (changes: PlaceChanges) => Promise<void>;
}

export function PlaceForm({
    draft,
    onDirtyChange,
    onCancel,
    onSave,
}: PlaceFormProps): ReactElement {
    const units = useUnits();
    const isSaved = draft.id !== undefined;
    const isPickedOnMap = !isSaved && draft.lat !== undefined;
    const [defaultValues] = useState(() => getPlaceFormValues(draft, units));
    const { control, handleSubmit, formState } = useForm({
        defaultValues,
        resolver: zodResolver(createPlaceFormSchema(units, isSaved ? defaultValues : undefined)),
    });
    useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

    return (
        <Screen
            header={
                <StackHeader
                    isCancellable
                    title={isSaved ? 'Edit place' : 'New place'}
                    onBack={onCancel}
                />
            }
            footer={<SaveFooter label="Save place" onSave={handleSubmit(onSave)} />}
        >
            <ScrollContent>
                <FormTextField
                    control={control}
                    name="name"
                    label="Name"
                    autoCapitalize="words"
                    autoCorrect={false}
                />
                <Controller
                    control={control}
                    name="kind"
                    render={({ field }) => (
                        <Field label="Kind">
                            <ChipGroup>
                                {PLACE_KINDS.map((kind) => (
                                    <Chip
                                        key={kind}
                                        icon={PLACE_KIND_ICONS[kind]}
                                        label={PLACE_KIND_LABELS[kind].singular}
                                        isSelected={kind === field.value}
                                        onPress={() => field.onChange(kind)}
                                    />
                                ))}
                            </ChipGroup>
                        </Field>
                    )}
                />
                <FormTextField
                    control={control}
                    name="coordinate"
                    label="Coordinates"
                    placeholder="47.4211, 10.9853"
                    hint={
                        isPickedOnMap
                            ? 'The point you picked on the map.'
                            : 'Latitude, longitude. You can paste them from any map.'
                    }
                    readOnly={isPickedOnMap}
                    autoCorrect={false}
                    keyboardType="numbers-and-punctuation"
                />
                <FigureField
                    control={control}
                    name="altM"
                    label="Altitude"
                    format={getAltitudeFormat(units)}
                />
                <FormTextField
                    multiline
                    control={control}
                    name="notes"
                    label="Place notes"
                    placeholder="The way up, opening times, where to swim"
                />
            </ScrollContent>
        </Screen>
    );
}
