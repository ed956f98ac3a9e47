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

describe('when multiGet rejects', () => {
  const READ_ERROR = new Error('Failed to read storage file.');

  beforeEach(() => {
    AsyncStorage.multiGet.mockRejectedValueOnce(READ_ERROR);
  });

  test('getItems pairs only the unreadable key with null', async () => {
    AsyncStorage.getItem.mockRejectedValueOnce(READ_ERROR).mockResolvedValueOnce('value');
    expect(await deviceStorage.getItems(['corrupt', 'intact'])).toEqual([
      ['corrupt', null],
      ['intact', 'value'],
    ]);
  });

  test('getItems rejects if every key is unreadable', async () => {
    AsyncStorage.getItem.mockRejectedValueOnce(READ_ERROR).mockRejectedValueOnce(READ_ERROR);
    await expect(deviceStorage.getItems(['first', 'second'])).rejects.toThrow('None of 2 keys is readable');
  });
});
