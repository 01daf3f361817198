import { rmSync } from 'node:fs';

// Deletes the path that it is given once its input ends, which happens however the parent process ends.

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => {});
process.stdin.on('close', () => rmSync(process.argv[2]!, { recursive: true, force: true })).resume();
process.stdout.on('error', () => {}).write('ready');
