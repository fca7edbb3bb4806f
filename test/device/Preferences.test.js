import {preferences} from '../../js/device/Preferences';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('a setting is null until it is set', async () => {
  expect(await preferences.get('department')).toBeNull();

  await preferences.set('department', 'Hématologie');

  expect(await preferences.get('department')).toBe('Hématologie');
});
