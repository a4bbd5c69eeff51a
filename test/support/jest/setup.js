const {configure} = require('@testing-library/react-native');
const {AppState, Dimensions} = require('react-native');
const {PHONE_METRICS} = require('../phoneMetrics');

require('react-native-reanimated').setUpTests();

const {width, height} = PHONE_METRICS.frame;
const screenSize = {width, height, scale: 3, fontScale: 1};
Dimensions.set({window: screenSize, screen: screenSize});

beforeEach(() => {
  AppState.currentState = 'active';
});

// The real one needs a native node handle, so the library's own mock stands in for it.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: require('@gorhom/bottom-sheet/mock').BottomSheetScrollView,
}));

// Queries wait for a real server, which shares the processor with other test workers.
configure({asyncUtilTimeout: 20_000});
