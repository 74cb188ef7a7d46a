import { DEMO_LOGIN } from '../demo/demoLogin.ts';
import { apiPort } from '../server/main.ts';
import { spawnExpo } from './expoCommand.ts';

const previewPort = process.env.PREVIEW_PORT || '8081';

console.log(`Preview: http://localhost:${previewPort}`);
console.log(`Demo login: ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`);

const expo = spawnExpo(['start', '--port', previewPort], { EXPO_PUBLIC_API_PORT: apiPort });

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());

// In a terminal Expo consumes Ctrl-C itself, so its exit has to stop the server too.
expo.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
  process.emit('SIGTERM');
});
