module.exports = {
  process: () => ({code: "module.exports = {__esModule: true, default: 'SvgAsset'};"}),
};
