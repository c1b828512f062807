import { getCalendars } from 'expo-localization';

import { getFirstWeekday } from './firstWeekday';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test.each([
    [1, 0],
    [2, 1],
    [7, 6],
    [null, 1],
])("the library's first weekday %s becomes %d", (firstWeekday, expected) => {
    getCalendars.mockReturnValue([{ firstWeekday }]);

    expect(getFirstWeekday()).toBe(expected);
});
