import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
    DEFAULT_MAX_HEART_RATE_BPM,
    maxHeartRateSchema,
} from '../../domain/insights/heartRateZones';
import type { RootScreenProps } from '../../navigation/types';
import { useSettings, useUpdateSettingsMutation } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { StackHeader } from '../Common/Header';
import { SaveFooter } from '../Common/SaveFooter';
import { Screen, ScrollContent } from '../Common/Screen';
import { FormTextField } from '../Common/TextField';
import { useToast } from '../Common/Toast';
import { useDiscardGuard } from '../Common/useDiscardGuard';

const formSchema = z.object({ maxHeartRateBpm: maxHeartRateSchema });

export function MaxHeartRateScreen({ navigation }: RootScreenProps<'MaxHeartRate'>): ReactElement {
    const { maxHeartRateBpm } = useSettings();
    const [updateSettings] = useUpdateSettingsMutation();
    const toast = useToast();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { maxHeartRateBpm: String(maxHeartRateBpm ?? '') },
    });
    const releaseGuard = useDiscardGuard(formState.isDirty);

    const handleSave = handleSubmit(async (changes) => {
        await updateSettings(changes).unwrap();
        toast.showSuccess('Heart-rate zones updated');
        releaseGuard();
        navigation.goBack();
    });

    return (
        <Screen
            header={<StackHeader isCancellable title="Heart-rate zones" />}
            footer={<SaveFooter onSave={handleSave} />}
        >
            <ScrollContent>
                <AppText color="textSecondary">
                    Your five zones are shares of your maximum heart rate. If you don’t know yours,
                    220 minus your age is a common estimate.
                </AppText>
                <FormTextField
                    control={control}
                    name="maxHeartRateBpm"
                    label="Maximum heart rate"
                    hint={`Leave it empty to assume ${DEFAULT_MAX_HEART_RATE_BPM} bpm.`}
                    suffix="bpm"
                    keyboardType="number-pad"
                    autoFocus
                />
            </ScrollContent>
        </Screen>
    );
}
