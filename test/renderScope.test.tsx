import { buildSampleLog } from '../dev/samples/sampleLogs';
import { buildMonthGrid } from '../src/calendar/buildMonthGrid';
import { Text } from '../src/ui/Text';
import { TEST_NOW } from './buildEntry';
import { renderApp } from './renderApp';
import { advanceClock, enterText, pressButton, pressControl } from './userActions';

jest.mock('../src/ui/Text', () => {
  const actualModule = jest.requireActual('../src/ui/Text');
  return { ...actualModule, Text: jest.fn(actualModule.Text) };
});

jest.mock('../src/calendar/buildMonthGrid', () => ({
  buildMonthGrid: jest.fn(jest.requireActual('../src/calendar/buildMonthGrid').buildMonthGrid),
}));

const entries = buildSampleLog('heavy', TEST_NOW);

/** Returns the content of each Text that renders, anywhere in the app, during `action`. */
async function listRenderedTexts(action) {
  Text.mockClear();
  await action();
  return Text.mock.calls.map(([{ children }]) => children);
}

it('renders only the elapsed time on a timer tick', async () => {
  await renderApp({ entries });
  await pressButton('Start');

  const texts = await listRenderedTexts(() => advanceClock(1000));

  expect(new Set(texts)).toEqual(new Set(['0:01']));
});

it('renders only the card of a pressed choice', async () => {
  await renderApp({ url: '/entry/new', entries });

  const texts = await listRenderedTexts(() => pressControl('radio', 'Odour: Mild'));

  expect(texts).toEqual(['Odour', 'Mild', 'Normal', 'Strong']);
});

it('renders only the note card on a keystroke', async () => {
  await renderApp({ url: '/entry/new', entries });

  const texts = await listRenderedTexts(() => enterText('Note', 'a'));

  expect(texts).toEqual(['Note', '1 of 500']);
});

it('does not rebuild the hidden Calendar on a save', async () => {
  await renderApp({ url: '/calendar', entries });
  await pressControl('tab', 'Home');
  buildMonthGrid.mockClear();

  await pressButton('Log 4 · Smooth log now');

  expect(buildMonthGrid).not.toHaveBeenCalled();
});
