export const settings = {
  title: 'Settings',
  description: 'Kept on this phone',
  groups: {
    general: 'On your walk',
    stories: 'Stories',
    explorer: 'Explorer',
    data: 'Your data',
  },
  units: {
    title: 'Units',
    metric: {name: 'Metres', symbol: 'm'},
    imperial: {name: 'Feet', symbol: 'ft'},
  },
  voice: {title: 'Voice', description: 'Spoken directions as you walk'},
  labelCap: {
    title: 'Labels at once',
    explorer: 'The most that the camera shows',
    free: 'With Explorer. Free shows 3.',
  },
  introModel: {
    title: 'Friendly introductions',
    description: 'Written on this phone by Gemini Nano',
    note: 'This uses Google’s ML Kit, which sends Google usage and performance data about the model, but not what it reads or writes. It’s for adults (18+), and only some phones have it. When it’s off, you read the source’s own words.',
  },
  explorer: {
    owned: 'You’re an Explorer',
    features: 'Every label, walking guidance and audio tours',
  },
  cache: {
    title: 'Clear cache',
    measuring: 'Checking…',
    size: '{{size}} of places and stories',
    empty: 'Nothing is stored',
    kilobytes: '{{value}} KB',
    megabytes: '{{value}} MB',
    confirmTitle: 'Clear the cache?',
    confirmDescription:
      'Stored places, stories and downloaded areas are removed, so you’ll need a connection to see them again. Your history stays.',
    confirm: 'Clear now',
  },
} as const;
