export const privacy = {
  title: 'Privacy',
  description: 'No account, no ads, no tracking',
  summary:
    'No account, no ads, no tracking. Your location is used only to find landmarks and routes.',
  kept: {
    title: 'Stays on this phone',
    camera: {
      title: 'What the camera sees',
      text: 'The picture is only shown, never recorded or sent. Yonder works out what you’re pointing at on your phone, from your position and the compass.',
    },
    storage: {
      title: 'History and stored places',
      text: 'Your history, the places that Yonder has stored and the proof of your purchase are left out of cloud backups. Stored places show roughly where you’ve been; they expire after 7 days unless you downloaded them, and Clear cache removes them all.',
    },
    speech: {
      title: 'Introductions and audio',
      text: 'Your phone writes the introductions, from the source’s text alone, and reads stories and directions with one of its offline voices.',
    },
  },
  server: {
    title: 'Sent to Yonder’s server',
    places: {
      title: 'A rough position',
      text: 'To load places, Yonder sends your position, or the middle of the map, rounded to a grid of about 500 m, and your phone’s language.',
    },
    stories: {
      title: 'The place that you open',
      text: 'To load a story, Yonder says which place it wants, and in which language. Downloading an area asks for its 50 best-known places.',
    },
    routes: {
      title: 'Your exact position, for a route',
      text: 'Only when you start a walk or leave its route, Yonder sends where you are and where you’re going.',
    },
    retention: {
      title: 'Nothing about you is logged',
      text: 'The server sees your internet address and uses it only to limit requests. It logs no address, position or place. It asks Wikipedia, OpenStreetMap and the National Park Service for data in its own name, never in yours.',
    },
  },
  others: {
    title: 'Seen by others',
    tiles: {
      title: 'Street maps',
      text: 'When you open the map or follow a route online, {{vendor}} supplies the street map. It sees your internet address, the area on the map and details of your phone, under its own privacy policy.',
    },
    location: {
      title: 'Your phone’s location service',
      text: 'To find its position, your phone may contact {{vendor}}, as you’ve chosen in its own settings.',
    },
    pages: {
      title: 'Source pages',
      text: 'When you open a full article or a licence, that website sees your internet address and the page. It opens in a private view that runs no scripts.',
    },
    store: {
      title: 'Your app store',
      text: '{{vendor}} handles the purchase. Yonder asks it for the price, and checks whether you own Explorer each time you open the app. Your payment details never reach Yonder.',
    },
    mlKit: {
      title: 'Google’s ML Kit, if you turn it on',
      text: 'With Friendly introductions on, ML Kit sends Google usage and performance data, including details of your phone and of this app. The text stays on your phone. It’s off until you turn it on.',
    },
  },
  vendors: {ios: 'Apple', android: 'Google'},
} as const;
