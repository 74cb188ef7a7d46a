// Fails if a production bundle contains a module from dev/ or one that only the preview needs.
import { globSync, readFileSync } from 'node:fs';

const APP_SOURCE = /apps\/mobile\/src\/App\.tsx$/;
const PREVIEW_SOURCE = /^\/?(\.\.\/)*dev\/|@venula\/dev|react-native-web|canvaskit-wasm/;

for (const platform of ['ios', 'android']) {
  const sources = globSync(`apps/mobile/dist/_expo/static/js/${platform}/*.map`).flatMap(
    (path) => JSON.parse(readFileSync(path, 'utf8')).sources,
  );
  if (!sources.some((source) => APP_SOURCE.test(source))) {
    throw new Error(`The ${platform} source map is missing or does not list App.tsx`);
  }
  const previewSources = sources.filter((source) => PREVIEW_SOURCE.test(source));
  if (previewSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${previewSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
