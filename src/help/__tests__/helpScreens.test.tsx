import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { setDeviceLocale, setWindowSize } from '../../../test/deviceState';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/userActions';
import { FACT_TOPICS, SOURCES_BY_TOPIC } from '../../facts/factArticles';
import { TRANSLATIONS } from '../../i18n/translations';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const MARKDOWN_URLS = ['/guide', '/terms', '/privacy', ...FACT_TOPICS.map((id) => `/facts/${id}`)];

it('opens the guide from Settings', async () => {
  await renderApp({ url: '/settings' });

  await pressButton(/^Guide/);

  expect(screen.getByRole('heading', { name: 'Make a report for a doctor' })).toBeOnTheScreen();
});

it.each([
  ['de-DE', '/terms', 'Nutzungsbedingungen'],
  ['zh-CN', '/privacy', '隐私政策'],
  ['it-IT', '/privacy', 'Privacy policy'],
])('for the device locale %s, titles %s "%s"', async (locale, url, expectedTitle) => {
  setDeviceLocale(locale);

  await renderApp({ url });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it.each(Object.keys(TRANSLATIONS))('shows no raw Markdown in a %s text', async (language) => {
  setDeviceLocale(language);

  for (const url of MARKDOWN_URLS) {
    await renderApp({ url });

    expect(screen.queryByText(/\*\*|## /)).toBeNull();
    screen.unmount();
  }
});

it('opens the source of an article in the browser', async () => {
  const [{ title, publisher, url }] = SOURCES_BY_TOPIC.interval;
  await renderApp({ url: '/facts' });
  await pressButton(/^Interval/);

  await pressControl('link', `${title}, ${publisher}`);

  expect(openURL).toHaveBeenCalledWith(url);
});

it('shows the topics beside the article at a width of 884', async () => {
  setWindowSize(884, 1104);

  await renderApp({ url: '/facts/blood' });

  expect(screen.getByRole('button', { name: /^Colour/ })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Get emergency help for' })).toBeOnTheScreen();
});
