// Exports the production entry for iOS and Android, and checks each bundle's modules and size.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_500_000;
const PRODUCTION_MODULE = '/src/infrastructure/store-billing.ts';

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
  if (bundleName === undefined) throw new Error(`${directory} contains no Hermes bundle`);

  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  if (!sources.includes(PRODUCTION_MODULE))
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_MODULE}`);
  const devModules = sources.filter((source) => source.startsWith('/dev/'));
  if (devModules.length > 0) throw new Error(`The ${platform} bundle contains dev modules: ${devModules.join(', ')}`);

  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/`);
}

execSync(`npx expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: 'inherit',
});
checkBundle('ios');
checkBundle('android');
