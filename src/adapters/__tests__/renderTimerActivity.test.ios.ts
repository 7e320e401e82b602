import { createLiveActivity } from 'expo-widgets';
import { readFileSync } from 'node:fs';
import { DARK_COLORS, LIGHT_COLORS } from '../../ui/tokens';
import { HOUR_MS } from '../../utils/timeUnits';
import { createLiveTimer } from '../liveTimer.ios';
import { buildTimerContent } from './buildTimerContent';
import { createLayoutRenderer, findModifier, listNodes, listViewProps } from './widgetRuntime';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getLinkingURL: jest.fn() }));
jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));

const TIMER_REGIONS = ['banner', 'bannerSmall', 'compactTrailing', 'expandedTrailing'];
const LINK_REGIONS = ['banner', 'expandedBottom'];
/** An estimate for "3:59:59": five digits of 0.64 em and two colons of 0.32 em. */
const LONGEST_TIME_WIDTH_EM = 3.84;

let renderLayout;

beforeAll(async () => {
  renderLayout = await createLayoutRenderer();
});

/** Renders the layout and the props that the adapter passes to expo-widgets. */
async function renderActivity({ colorScheme = 'light', ...contentOverrides } = {}) {
  const start = jest.fn(() => ({ getId: () => 'activity-1' }));
  createLiveActivity.mockReturnValue({ start, getInstances: () => [] });
  await createLiveTimer().showTimer(buildTimerContent(contentOverrides), null);
  return renderLayout(createLiveActivity.mock.lastCall[1], start.mock.lastCall[0], { colorScheme });
}

function findTimer(region) {
  return listViewProps(region, 'TextView').find(({ timerInterval }) => timerInterval);
}

describe.each(TIMER_REGIONS)('the timer of %s', (regionName) => {
  it('counts up from startAt for more than 4 hours', async () => {
    const { startAt } = buildTimerContent();

    const timer = findTimer((await renderActivity())[regionName]);

    expect(timer).toMatchObject({ countsDown: false, timerInterval: { lower: startAt } });
    expect(timer.timerInterval.upper).toBeGreaterThan(startAt + 4 * HOUR_MS);
  });

  it('has room for 3:59:59', async () => {
    const timer = findTimer((await renderActivity())[regionName]);

    const requiredWidth = findModifier(timer, 'font').size * LONGEST_TIME_WIDTH_EM;
    expect(findModifier(timer, 'frame').width).toBeGreaterThanOrEqual(requiredWidth);
    expect(findModifier(timer, 'minimumScaleFactor').factor).toBe(0.6);
  });
});

describe.each(LINK_REGIONS)('the links of %s', (regionName) => {
  it.each([
    ['none', 'xmark', 'checkmark'],
    ['one', 'xmark.circle', 'checkmark.circle'],
    ['two', 'xmark.diamond', 'checkmark.diamond'],
    ['many', 'xmark.seal.fill', 'checkmark.seal.fill'],
  ])('at the level "%s" have the icons %s and %s', async (dayCountLevel, discardIcon, doneIcon) => {
    const region = (await renderActivity({ dayCountLevel }))[regionName];

    const links = listViewProps(region, 'LinkView').map(({ destination, children }) => [
      destination,
      listViewProps(children, 'ImageView')[0].systemName,
      listViewProps(children, 'TextView')[0].text,
    ]);
    expect(links).toEqual([
      ['privy://live-timer/discard/session-1', discardIcon, 'Discard'],
      ['privy://live-timer/done/session-1', doneIcon, 'Done'],
    ]);
  });
});

it.each(['compactLeading', 'minimal'])('shows a timer icon in %s', async (regionName) => {
  const region = (await renderActivity())[regionName];

  expect(listViewProps(region, 'ImageView')).toMatchObject([{ systemName: 'timer' }]);
});

it('shows no text but the four labels', async () => {
  const regions = Object.values(await renderActivity());

  const texts = regions.flatMap(listNodes).flatMap(({ props }) => props.text ?? []);
  expect(new Set(texts)).toEqual(new Set(['Privy', 'Timer running', 'Discard', 'Done']));
});

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])(
  'colours the banner for the %s scheme, and the island for black',
  async (colorScheme, colors) => {
    const { banner, expandedTrailing } = await renderActivity({ colorScheme });

    expect(findModifier(banner.props, 'activityBackgroundTint').color).toBe(colors.background);
    expect(JSON.stringify(findModifier(findTimer(banner), 'foregroundStyle'))).toContain(
      colors.text,
    );
    expect(JSON.stringify(findModifier(findTimer(expandedTrailing), 'foregroundStyle'))).toContain(
      DARK_COLORS.text,
    );
  },
);

it('uses only view types that the widget extension can draw', async () => {
  const swiftSource = readFileSync(
    'node_modules/expo-widgets/ios/Widgets/DynamicView.swift',
    'utf8',
  );

  const nodes = Object.values(await renderActivity()).flatMap(listNodes);

  expect(nodes.filter(({ type }) => !swiftSource.includes(`case "${type}":`))).toEqual([]);
});
