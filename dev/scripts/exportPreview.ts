import { once } from 'node:events';
import { spawnExpo } from './expoCommand.ts';

const expo = spawnExpo(['export', '--platform', 'web']);
await once(expo, 'exit');
process.exitCode = expo.exitCode ?? 1;
