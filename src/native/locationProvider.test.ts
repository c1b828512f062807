import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { locationProvider } from './locationProvider';

jest.mock('expo-location', () => ({
    Accuracy: { High: 4 },
    getCurrentPositionAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
    jest.resetAllMocks();
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});
afterEach(() => jest.useRealTimers());

test('a position is read without the network location dialog', async () => {
    getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 47.5, longitude: 11 } });

    const result = await locationProvider.requestLocation();

    expect(result).toEqual({ status: 'found', coordinate: { lat: 47.5, lon: 11 } });
    expect(getCurrentPositionAsync.mock.calls[0][0].mayShowUserSettingsDialog).toBe(false);
});

test('no position is read without permission', async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await locationProvider.requestLocation()).toEqual({ status: 'denied' });
    expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test.each([
    ['permission request', requestForegroundPermissionsAsync],
    ['position request', getCurrentPositionAsync],
])('a failed %s is reported as unavailable', async (_name, request) => {
    request.mockRejectedValue(new Error('Location services are disabled'));

    expect(await locationProvider.requestLocation()).toEqual({ status: 'unavailable' });
});

test('a position that never arrives times out', async () => {
    jest.useFakeTimers();
    getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const result = locationProvider.requestLocation();
    await jest.runAllTimersAsync();

    expect(await result).toEqual({ status: 'unavailable' });
});
