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
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function extractResource() {
    return this.downloaded ? this : { localUri: `file:///cache/${this.uri}-${this.hash}.${this.type}` };
  });

  expect(await resolveCoverUri('roast-tomato-soup')).toBe('file:///cache/assets_soup-abc.jpg');
});
