module.exports = {
  project: {
    // Makes `npm run ios` install the pods whenever the native dependencies have changed.
    ios: {automaticPodsInstallation: true},
  },
};
