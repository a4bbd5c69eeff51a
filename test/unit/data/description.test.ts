import {loadBestSource, startDescriptionWatch} from '../../../src/redux/actions/sourceActions';
import {settingsChanged} from '../../../src/redux/slices/settingsSlice';
import {createDeviceIntroModel} from '../../../src/services/device/deviceIntroModel';
import {PROMPT_INSTRUCTIONS} from '../../../src/domain/introduction/buildPrompt';
import {MODEL_TIMEOUT_MS} from '../../../src/services/sources/watchDescription';
import {buildPlace, buildSource} from '../../support/builders';
import {advanceTime, DAY_MS, installFakeTimers, StoreHarness} from '../../support/storeHarness';

const PLACE = buildPlace();
const ARTICLE = buildSource();
const MAP_RECORD = buildSource({...PLACE.summary, id: 'mapProvider:1'});
const EXCERPT = 'Test Monument was raised in 1859. Ada Merriman carved it from granite.';
const MODEL_REPLY = 'Welcome! Test Monument was raised in 1859. Take a moment to look around.';

installFakeTimers();

function launch(apiState = {}) {
  return new StoreHarness({sources: [ARTICLE, MAP_RECORD], ...apiState}).launch();
}

async function launchWithModel(modelState = {}) {
  const app = await launch();
  Object.assign(app.introModel, {isAvailable: true, ...modelState});
  return app;
}

async function watchDescription(app, place = PLACE) {
  const watch = {};
  watch.stop = app.store.dispatch(
    startDescriptionWatch(place, description =>
      Object.assign(watch, description, {text: description.introduction.text}),
    ),
  );
  await advanceTime();
  return watch;
}

const replyAfter = delayMs => () =>
  new Promise(resolve => setTimeout(resolve, delayMs, MODEL_REPLY));

describe('sources', () => {
  test('the excerpt comes from the first source', async () => {
    const {introduction} = await watchDescription(await launch());
    expect(introduction).toMatchObject({text: EXCERPT, method: 'excerpt', basedOn: [ARTICLE.id]});
  });

  test('the summary answers offline', async () => {
    const app = await launch({failure: {kind: 'unreachable'}});
    expect((await watchDescription(app)).text).toBe(PLACE.summary.text);
  });

  test.each([
    [6, ARTICLE.text],
    [8, PLACE.summary.text],
  ])('offline after %d days, the best text is %j', async (dayCount, expected) => {
    const app = await launch();
    await watchDescription(app);
    await app.relaunchOffline({afterMs: dayCount * DAY_MS});
    expect((await app.store.dispatch(loadBestSource(PLACE))).text).toBe(expected);
  });

  test('fresh sources are not requested again', async () => {
    const app = await launch();
    await watchDescription(app);
    await watchDescription(app);
    expect(app.api.getCalls('sources')).toHaveLength(1);
  });

  test('a summary from a new provider outdates the cached sources', async () => {
    const app = await launch({sources: [MAP_RECORD]});
    await watchDescription(app);
    app.api.sources = [ARTICLE, MAP_RECORD];
    const place = {...PLACE, summary: {...PLACE.summary, provider: 'encyclopedia'}};
    expect((await watchDescription(app, place)).text).toBe(EXCERPT);
  });

  test('pending sources are asked for again while the sheet is open', async () => {
    const app = await launch({sources: [MAP_RECORD], hasPendingSources: true});
    const watch = await watchDescription(app);
    expect(watch.isPending).toBe(true);
    Object.assign(app.api, {sources: [ARTICLE, MAP_RECORD], hasPendingSources: false});
    await advanceTime(2000);
    expect(watch).toMatchObject({text: EXCERPT, isPending: false});
  });

  test('sources that stay pending stop the indicator after 30 s', async () => {
    const watch = await watchDescription(await launch({hasPendingSources: true}));
    await advanceTime(30_000);
    expect(watch.isPending).toBe(false);
  });

  test('closing the sheet stops the requests', async () => {
    const app = await launch({hasPendingSources: true});
    (await watchDescription(app)).stop();
    await advanceTime(30_000);
    expect(app.api.getCalls('sources')).toHaveLength(1);
  });

  test('a pending response does not replace a stored article with the map record', async () => {
    const app = await launch();
    await watchDescription(app);
    Object.assign(app.api, {sources: [MAP_RECORD], hasPendingSources: true});
    await advanceTime(2 * DAY_MS);
    (await watchDescription(app)).stop();
    await app.relaunchOffline();
    expect((await app.store.dispatch(loadBestSource(PLACE))).text).toBe(ARTICLE.text);
  });

  test('a pending response is not cached as final', async () => {
    const app = await launch({sources: [MAP_RECORD], hasPendingSources: true});
    (await watchDescription(app)).stop();
    Object.assign(app.api, {sources: [ARTICLE, MAP_RECORD], hasPendingSources: false});
    expect((await watchDescription(app)).text).toBe(EXCERPT);
  });
});

describe('the on-device model', () => {
  test('the prompt is the fixed instructions and the source text alone', async () => {
    const app = await launch();
    const generateText = jest.fn(async () => null);
    app.introModel = createDeviceIntroModel({generateText}, 'ios');
    await (await app.launch()).moveTo(12, 34);
    await watchDescription(app);
    expect(generateText.mock.calls).toEqual([
      [`${PROMPT_INSTRUCTIONS}\n\nSource text:\n${ARTICLE.text}`],
    ]);
  });

  test('the excerpt shows until a valid reply replaces it', async () => {
    const watch = await watchDescription(await launchWithModel({composeReply: replyAfter(1000)}));
    expect(watch.text).toBe(EXCERPT);
    await advanceTime(1000);
    expect(watch.introduction).toMatchObject({text: MODEL_REPLY, method: 'onDeviceModel'});
  });

  test('a reply with a wrong year leaves the excerpt', async () => {
    const app = await launchWithModel({composeReply: async () => MODEL_REPLY.replace('59', '95')});
    expect((await watchDescription(app)).text).toBe(EXCERPT);
  });

  test('a late reply leaves the excerpt, and shows the next time', async () => {
    const app = await launchWithModel({composeReply: replyAfter(MODEL_TIMEOUT_MS + 1)});
    const watch = await watchDescription(app);
    await advanceTime(MODEL_TIMEOUT_MS + 1);
    expect(watch.text).toBe(EXCERPT);
    expect((await watchDescription(app)).text).toBe(MODEL_REPLY);
  });

  test('an introduction is generated once', async () => {
    const app = await launchWithModel();
    await watchDescription(app);
    await watchDescription(await app.launch());
    expect(app.introModel.sourceTexts).toHaveLength(1);
  });

  test('a cached introduction is dropped when the source corrects its fact', async () => {
    const app = await launchWithModel();
    await watchDescription(app);
    app.introModel.isAvailable = false;
    app.api.sources = [{...ARTICLE, text: ARTICLE.text.replace('1859', '1860')}, MAP_RECORD];
    await advanceTime(2 * DAY_MS);
    expect((await watchDescription(app)).text).toBe(EXCERPT.replace('1859', '1860'));
  });

  test.each([
    [false, 0],
    [true, 1],
  ])(
    'with consent %s, a model that needs it gets %d calls',
    async (hasIntroModelConsent, count) => {
      const app = await launchWithModel({requiresConsent: true});
      await app.dispatch(settingsChanged({hasIntroModelConsent}));
      await watchDescription(app);
      expect(app.introModel.sourceTexts).toHaveLength(count);
    },
  );
});
