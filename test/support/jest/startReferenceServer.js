const {CASE_EXTRACTS, hasReferenceData, resolveReferencePath} = require('../referenceData');
const {startTestServer} = require('../testServer');

module.exports = async () => {
  if (process.env.REFERENCE_API_URL) {
    return;
  }
  if (!hasReferenceData) {
    console.log('\nREFERENCE_DATA_DIR is not set: skipping the tests on real data.');
    return;
  }
  const commands = CASE_EXTRACTS.map(name => [
    'import',
    resolveReferencePath(`osm/${name}.osm.pbf`),
  ]);
  globalThis.referenceServer = await startTestServer({commands, profile: 'release'});
  process.env.REFERENCE_API_URL = globalThis.referenceServer.url;
};
