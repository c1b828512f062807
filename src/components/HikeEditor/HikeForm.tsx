import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import type { HikeOverview } from '../../domain/hike';
import {
    createHikeFormSchema,
    getHikeFormValues,
    type HikeChanges,
} from '../../domain/input/hikeForm';
import { useUnits } from '../../store/settings.store';
import { DateTimeField } from '../Common/DateTimeField';
import { DurationField } from '../Common/DurationField';
import { StackHeader } from '../Common/Header';
import { SaveFooter } from '../Common/SaveFooter';
import { Screen, ScrollContent } from '../Common/Screen';
import { FormTextField } from '../Common/TextField';
import { useToast } from '../Common/Toast';
import { useDiscardGuard } from '../Common/useDiscardGuard';
import { FigureFields } from './FigureFields';
import { PlaceLinksField } from './PlaceLinksField';

interface HikeFormProps {
    /** Null for a new hike. */
    overview: HikeOverview | null;
    focus?: 'notes' | 'places';
    /** Resolves with the hike's id, or rejects with a message for the hiker. */
    saveChanges: (changes: HikeChanges) => Promise<string>;
    onSaved: (hikeId: string) => void;
}

export function HikeForm({ overview, focus, saveChanges, onSaved }: HikeFormProps): ReactElement {
    const units = useUnits();
    const toast = useToast();
    const scrollRef = useRef<ScrollView>(null);
    const [defaultValues] = useState(() => getHikeFormValues(overview, units));
    const { control, handleSubmit, formState } = useForm({
        defaultValues,
        resolver: zodResolver(createHikeFormSchema(units, overview ? defaultValues : undefined)),
    });
    const releaseGuard = useDiscardGuard(formState.isDirty);

    const submitForm = handleSubmit(async (changes) => {
        const hikeId = await saveChanges(changes);
        releaseGuard();
        toast.showSuccess('Hike saved');
        onSaved(hikeId);
    });

    return (
        <Screen
            header={<StackHeader isCancellable title={overview ? 'Edit hike' : 'New hike'} />}
            footer={<SaveFooter onSave={submitForm} />}
        >
            <ScrollContent ref={scrollRef}>
                <FormTextField
                    control={control}
                    name="title"
                    label="Title"
                    placeholder="Where did you go?"
                />
                <Controller
                    control={control}
                    name="startAt"
                    render={({ field }) => (
                        <DateTimeField
                            label="Start"
                            value={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
                <Controller
                    control={control}
                    name="durationSec"
                    render={({ field, fieldState }) => (
                        <DurationField
                            ref={field.ref}
                            value={field.value}
                            onChange={field.onChange}
                            errorMessage={fieldState.error?.message}
                        />
                    )}
                />
                <FigureFields control={control} />
                <FormTextField
                    multiline
                    control={control}
                    name="notes"
                    label="Notes"
                    placeholder="The weather, the company, the view"
                    autoFocus={focus === 'notes'}
                />
                <Controller
                    control={control}
                    name="placeLinks"
                    render={({ field }) => (
                        <PlaceLinksField
                            routeStart={overview?.outline?.segments[0][0]}
                            links={field.value}
                            onChange={field.onChange}
                            isInitiallyPicking={focus === 'places'}
                            onPickerClose={() => scrollRef.current?.scrollToEnd()}
                        />
                    )}
                />
            </ScrollContent>
        </Screen>
    );
}
