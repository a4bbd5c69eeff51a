module.exports = async () => {
  await Promise.all([globalThis.seedServer?.stop(), globalThis.referenceServer?.stop()]);
};
