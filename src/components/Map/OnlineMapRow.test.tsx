import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { openTab, renderApp } from '../../../test/support/renderApp';

async function openSettings(platform, isAccepted = true) {
    const OnlineMap = jest.fn(() => <View testID="online-map" />);
    const requestConfirmation = jest.fn(async () => isAccepted);
    await renderApp(undefined, { platform, OnlineMap, dialogs: { requestConfirmation } });
    await openTab('Settings');
    return { OnlineMap, requestConfirmation };
}

async function setSwitch(isOn, expectedSubtitle) {
    await act(async () => fireEvent(screen.getByLabelText('Online base map'), 'valueChange', isOn));
    await screen.findByText(expectedSubtitle);
}

test('on iOS the online map is on from the start', async () => {
    await openSettings('ios');

    await openTab('Map');

    expect(await screen.findByTestId('online-map')).toBeOnTheScreen();
});

test('with the setting off the online map is never mounted', async () => {
    const { OnlineMap } = await openSettings('ios');

    await setSwitch(false, /^Off/);
    await openTab('Map');

    expect(await screen.findByTestId('map-frame')).toBeOnTheScreen();
    expect(OnlineMap).not.toHaveBeenCalled();
});

test('on Android declining the explanation keeps the online map off', async () => {
    const { OnlineMap, requestConfirmation } = await openSettings('android', false);

    await setSwitch(true, /^Off/);
    await openTab('Map');

    expect(await screen.findByTestId('map-frame')).toBeOnTheScreen();
    expect(requestConfirmation.mock.calls[0][0].message).toMatch(/Google will receive/);
    expect(OnlineMap).not.toHaveBeenCalled();
});

test('on Android the explanation is shown only until it is accepted', async () => {
    const { requestConfirmation } = await openSettings('android');

    await setSwitch(true, /from Google/);
    await setSwitch(false, /^Off/);
    await setSwitch(true, /from Google/);

    expect(requestConfirmation).toHaveBeenCalledTimes(1);
});

test('a build without an online map has no switch', async () => {
    await renderApp(undefined, { platform: 'android', OnlineMap: null });

    await openTab('Settings');

    expect(await screen.findByText('Maps never use the network')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Online base map')).toBeNull();
});
