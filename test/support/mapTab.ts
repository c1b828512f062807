import { act, screen } from '@testing-library/react-native';

import { layOutMaps } from './mapControls';
import { fillField, openTab } from './renderApp';

export async function openMapTab(): Promise<void> {
    await openTab('Map');
    await screen.findByTestId('map-frame');
    await act(async () => layOutMaps());
}

export function searchMap(text: string): Promise<void> {
    return fillField('Search summits, huts, lakes', text);
}
