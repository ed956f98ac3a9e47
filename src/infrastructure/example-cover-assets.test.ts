import { requireNativeModule } from 'expo';
import { Asset } from 'expo-asset';

import { resolveCoverUri } from './example-cover-assets';

test('an Android drawable resource is extracted to a file', async () => {
  const drawable = {
    name: 'soup',
    type: 'jpg',
    hash: 'abc',
    uri: 'assets_soup',
    localUri: 'assets_soup',
    downloaded: true,
  };
  jest.spyOn(Asset, 'fromModule').mockReturnValue(drawable);
  jest
    .spyOn(requireNativeModule('ExpoAsset'), 'downloadAsync')
    .mockImplementation(async (uri, hash, type) => `file:///cache/${uri}-${hash}.${type}`);

  expect(await resolveCoverUri('roast-tomato-soup')).toBe('file:///cache/assets_soup-abc.jpg');
});
