import blueberryPancakesCover from '@assets/covers/blueberry-pancakes.jpg';
import roastTomatoSoupCover from '@assets/covers/roast-tomato-soup.jpg';
import { Asset } from 'expo-asset';

import type { ExampleCover } from '@/domain/recipes/examples';

const COVER_MODULES: Record<ExampleCover, number> = {
  'blueberry-pancakes': blueberryPancakesCover,
  'roast-tomato-soup': roastTomatoSoupCover,
};

/** Resolves to a URI from which the bundled `cover` can be read as a file. */
export async function resolveCoverUri(cover: ExampleCover): Promise<string> {
  // In an Android release, fromModule marks an image as downloaded although its localUri is only a drawable
  // resource name. A second Asset with the same descriptor extracts the resource to a file.
  const { name, type, hash, uri } = Asset.fromModule(COVER_MODULES[cover]);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (localUri === null) throw new Error(`Asset localUri is null for cover "${cover}"`);
  return localUri;
}
