export const location = {
  allow: 'Allow location',
  allowPrecise: 'Use precise location',
  turnOn: 'Turn on location',
  browseMap: 'Browse the map',
  searching: 'Finding your position…',
  denied: {
    title: 'Yonder needs your location',
    description: 'It works out what is around you from where you stand, and for nothing else.',
  },
  blocked: {
    title: 'Yonder needs your location',
    description: 'Allow location in Settings, so that Yonder can tell what is around you.',
  },
  approximate: {
    title: 'Your location is approximate',
    description: 'It can be kilometres off. Telling landmarks apart takes your precise location.',
  },
  servicesDisabled: {
    title: 'Location is switched off',
    description: 'Turn on your phone’s location services to see what is around you.',
  },
} as const;
