const {startTestServer} = require('../testServer');

module.exports = async () => {
  globalThis.seedServer = await startTestServer();
  process.env.SEED_API_URL = globalThis.seedServer.url;
};
