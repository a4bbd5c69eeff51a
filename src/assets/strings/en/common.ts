export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  loading: 'Loading',
  locked: '{{label}}, locked',
  mapAttribution: '© OpenStreetMap contributors',
  openSettings: 'Open Settings',
  retry: 'Try again',
  settingsNotSaved: 'Couldn’t save this setting. Free up some space on your phone.',
  backgroundService: {
    title: 'Yonder is running',
    description: 'Guidance and audio tours continue with the screen locked.',
    channel: 'Guidance and audio tour controls',
  },
  distance: {
    m: '{{value}} m',
    km: '{{value}} km',
    ft: '{{value}} ft',
    mi: '{{value}} mi',
    below: '<{{distance}}',
  },
  provider: {
    parkAuthority: 'National Park Service',
    encyclopedia: 'Wikipedia',
    mapProvider: 'OpenStreetMap',
  },
  placesStatus: {
    loading: 'Looking for landmarks…',
    areaLoading: 'Finding places around you…',
    areaNotCovered: 'Yonder has no map data here yet',
    offline: 'Offline — no cached places here',
  },
} as const;
