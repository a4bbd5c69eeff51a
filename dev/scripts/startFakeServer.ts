import {parseArgs} from 'node:util';
import {FAKE_SERVER_MODES, FakeServer} from '../fakeServer/FakeServer';

const USAGE = `usage: npm run dev:fake-server -- [--mode ${FAKE_SERVER_MODES.join('|')}] [--delay-ms N] [--port N]`;

async function startFakeServer(): Promise<void> {
  const {values} = parseArgs({
    options: {
      mode: {type: 'string', default: 'normal'},
      'delay-ms': {type: 'string', default: '0'},
      port: {type: 'string', default: '3000'},
    },
  });
  const mode = FAKE_SERVER_MODES.find(name => name === values.mode);
  if (!mode || !/^\d+$/.test(values['delay-ms']) || !/^\d+$/.test(values.port)) {
    throw new Error(USAGE);
  }
  const server = new FakeServer();
  server.mode = mode;
  server.delayMs = Number(values['delay-ms']);
  const url = await server.start(Number(values.port));
  console.log(`Fake server on ${url} (mode ${mode}, delay ${server.delayMs} ms)`);
}

startFakeServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
