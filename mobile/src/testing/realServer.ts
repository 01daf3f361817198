import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

const root = path.join(__dirname, '../../..');

/** Starts integration/deskProcess.ts. `desk` runs one of its commands. */
export async function startRealServer() {
  const child = fork('integration/deskProcess.ts', { cwd: root, execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const died = exited.then(() => Promise.reject(new Error('The server has ended')));
  const answer = async () => (await Promise.race([once(child, 'message'), died]))[0][0];
  await answer();
  const network = { offline: false, calls: [] };

  /** Jest's phone has no network of its own, so Node's carries the app's calls. */
  function connect(http) {
    http.defaults.adapter = async (config) => {
      const failure = (response) =>
        Object.assign(new Error('Failed'), { isAxiosError: true, config, response });
      network.calls.push(`${config.method.toUpperCase()} ${config.url}`);
      if (network.offline) throw failure();
      const options = { method: config.method, headers: config.headers.toJSON() };
      const [reply] = await once(request(http.getUri(config), options).end(config.data), 'response');
      const response = { status: reply.statusCode, data: await json(reply), headers: {}, config };
      if (response.status >= 400) throw failure(response);
      return response;
    };
  }

  return {
    network,
    connect,
    desk: (command, argument) => child.send([command, argument]) && answer(),
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
