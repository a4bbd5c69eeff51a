export const map = {
  search: 'Find a city or place',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  locate: 'Show my position',
  pin: '{{name}}, {{featureType}}',
  cluster: '{{name}} and {{otherCount}} more',
  status: {
    pickCity: 'Tap a city, or search for one',
    areaLoading: 'Finding places here…',
    empty: 'No named places here',
  },
  download: {
    start: 'Download this area',
    tooLarge: 'Zoom in to download',
    progress: 'Downloading… {{percent}}%',
    done: 'Available offline',
  },
  results: {
    label: '{{title}}, {{description}}',
    city: 'City',
    coordinates: 'Go to these coordinates',
    none: 'Nothing by that name',
    noneHint:
      'Pick the nearest big city and move the map from there, or type coordinates such as 35.899, 14.514.',
  },
} as const;
