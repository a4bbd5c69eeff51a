import {randomUUID} from 'node:crypto';
import {userInfo} from 'node:os';
import {Client} from 'pg';
import {buildServer} from '../../dev/server/binary';
import {runServerCommand, SEED_COMMANDS, startServer} from '../../dev/server/serverProcess';

// Empty values override server/.env, so that no test reaches a real upstream.
const ISOLATED_VARIABLES = {
  LISTEN_ADDRESS: '127.0.0.1:0',
  RATE_LIMIT_PER_MINUTE: '0',
  WIKIMEDIA_CONTACT: '',
  OVERPASS_URL: '',
  NPS_API_KEY: '',
};

function buildDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost/yonder_dev');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(databaseName, sql) {
  const client = new Client(buildDatabaseUrl(databaseName));
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Names a new database beside DATABASE_URL's. The server creates it on first use. */
export function createTestDatabase() {
  const name = `yonder_app_test_${randomUUID().slice(0, 8)}`;
  return {
    url: buildDatabaseUrl(name),
    runStatement: sql => runStatement(name, sql),
    drop: () => runStatement('postgres', `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

/** Starts the real server on a database of its own, after running `commands` against it. */
export async function startTestServer({
  commands = SEED_COMMANDS,
  variables = {},
  profile = 'dev',
} = {}) {
  const binaryPath = buildServer(profile);
  const database = createTestDatabase();
  const serverVariables = {...ISOLATED_VARIABLES, DATABASE_URL: database.url, ...variables};
  try {
    for (const command of commands) {
      await runServerCommand(binaryPath, command, serverVariables);
    }
    const server = await startServer(binaryPath, serverVariables);
    return {
      url: server.url,
      databaseUrl: database.url,
      async stop() {
        await server.stop();
        await database.drop();
      },
    };
  } catch (error) {
    await database.drop().catch(() => {});
    throw error;
  }
}
