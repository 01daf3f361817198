// The server, rebuilt and restarted on every change, beside Expo's development server with fast refresh.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { watch } from 'node:fs';
import path from 'node:path';
import buildServer from './buildServer.mjs';
import { expoSettings, root, start } from './shell.mjs';

const APP_PORT = 8081;
const serverArguments = ['--allow-origin', `http://localhost:${APP_PORT}`, ...process.argv.slice(2)];
let server;

async function restartServer() {
  // esbuild prints its own errors, and the last good server keeps running.
  if (
    !(await buildServer().then(
      () => true,
      () => false,
    ))
  )
    return;
  if (server?.kill()) await once(server, 'exit');
  server = spawn(process.execPath, ['dist/ambufleet.js', 'serve', ...serverArguments], {
    cwd: root,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

let restarts = restartServer();
let settling;
for (const folder of ['backend', 'packages']) {
  watch(path.join(root, folder), { recursive: true }, () => {
    clearTimeout(settling);
    settling = setTimeout(() => (restarts = restarts.then(restartServer)), 200);
  });
}

const app = start(`npx expo start --web --port ${APP_PORT}`, {
  cwd: path.join(root, 'mobile'),
  env: { ...expoSettings, EXPO_PUBLIC_SERVER_URL: 'http://127.0.0.1:4400', ...process.env },
});
process.on('exit', () => [server, app].forEach((child) => child?.kill()));
process.on('SIGTERM', () => process.exit());
app.on('exit', (status) => process.exit(status ?? 0));
