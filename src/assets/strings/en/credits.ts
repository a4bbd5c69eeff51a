export const credits = {
  title: 'Data credits',
  description: 'Behind the maps and stories',
  openStreetMap: {
    title: 'OpenStreetMap',
    description:
      '© OpenStreetMap contributors. Places, buildings and paths, under the Open Database License.',
  },
  wikipedia: {
    title: 'Wikipedia',
    description:
      'Stories by Wikipedia’s contributors, shortened or adapted, under CC\u00A0BY-SA\u00A04.0. Each one links to its article.',
  },
  parkService: {
    title: 'National Park Service',
    description:
      'Stories of US national parks and their places. The Service doesn’t endorse Yonder.',
  },
  naturalEarth: {
    title: 'Natural Earth',
    description: 'The outline of the world on the offline map, in the public domain.',
  },
  font: {
    title: 'Plus Jakarta Sans',
    description: 'The typeface, by Tokotype, under the SIL Open Font License.',
  },
  icons: {
    title: 'Lucide',
    description: 'The icons, by Lucide’s contributors, under the ISC License.',
  },
} as const;
