import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceStorage } from './device-storage';

beforeEach(() => AsyncStorage.clear());

test('getItems pairs each key with its value, or with null', async () => {
  await deviceStorage.setItem('present', 'value');
  expect(await deviceStorage.getItems(['present', 'absent'])).toEqual([
    ['present', 'value'],
    ['absent', null],
  ]);
});

test('removeItem removes only its key', async () => {
  await deviceStorage.setItem('first', 'value');
  await deviceStorage.setItem('second', 'value');
  await deviceStorage.removeItem('first');
  expect(await deviceStorage.getAllKeys()).toEqual(['second']);
});
