/** For operators: `npm run allow-media-urls -- PREFIX…`. See docs/deploying.md. */
import { buildUrlPattern, isHttpsPrefix } from '../domain/media/urlPattern';
import { saveMediaUrlPattern } from '../functions/media/mediaUrls';
import { runScript } from './runCommand';

runScript(async () => {
  const prefixes = process.argv.slice(2);
  if (prefixes.length === 0 || !prefixes.every(isHttpsPrefix)) {
    throw new Error(
      'Usage: npm run allow-media-urls -- PREFIX… Each starts with https:// and ends with a slash.',
    );
  }
  await saveMediaUrlPattern(buildUrlPattern(prefixes));
  console.log(`Media URLs are accepted only under:\n${prefixes.join('\n')}`);
});
