import { screen, within } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { buildEntry } from '../../../test/buildEntry';
import { setWindowSize } from '../../../test/deviceState';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const mockInsets = { top: 0, bottom: 0, left: 48, right: 48 };

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: () => mockInsets,
}));

jest.mock('react-native-keyboard-controller', () => {
  const { View } = jest.requireActual('react-native');
  return {
    ...jest.requireActual('react-native-keyboard-controller/jest'),
    KeyboardStickyView: (props) => <View testID="above-keyboard" {...props} />,
  };
});

function listAncestors(element) {
  const ancestors = [];
  for (let ancestor = element.parent; ancestor !== null; ancestor = ancestor.parent) {
    ancestors.push(ancestor);
  }
  return ancestors.filter(({ type }) => typeof type === 'string');
}

function sumAncestorStyle(element, property) {
  return listAncestors(element).reduce(
    (total, { props }) => total + (StyleSheet.flatten(props.style)?.[property] ?? 0),
    0,
  );
}

it('sets no lineHeight on a text that adjusts its font size', async () => {
  await renderApp();

  const { props } = screen.getByText('Calendar');
  expect(props.adjustsFontSizeToFit).toBe(true);
  expect(StyleSheet.flatten(props.style).lineHeight).toBeUndefined();
});

it("mounts the tabs in a view with the platform's role", async () => {
  await renderApp();

  const [{ props }] = listAncestors(screen.getByRole('tab', { name: 'Calendar' }));
  expect(props.role ?? props.accessibilityRole).toBe(Platform.OS === 'ios' ? 'tabbar' : 'tablist');
  expect(props.collapsable).toBe(false);
});

it('marks the view that handles the escape gesture of a dialog as modal', async () => {
  await renderApp();
  await pressButton('Start');
  await pressButton('Discard');

  const [{ props }] = listAncestors(screen.getByRole('button', { name: 'Close' }));
  expect(props.accessibilityViewIsModal).toBe(true);
  expect(props.onAccessibilityEscape).toBeDefined();
});

it('moves a toast with the keyboard', async () => {
  await renderApp({ url: '/entry/new' });
  await pressButton('Save');

  const toast = within(screen.getByTestId('above-keyboard'));
  expect(toast.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it.each([
  ['/', 'Start'],
  ['/', /^Last/],
  ['/map', '7 days'],
  ['/settings', 'App lock'],
])('keeps the content of %s (%s) inside the side insets of a narrow window', async (url, text) => {
  setWindowSize(640, 360);
  await renderApp({ url, entries: [buildEntry({ lat: 51.5, lng: -0.1 })] });

  const element = screen.getByText(text);
  expect(sumAncestorStyle(element, 'paddingLeft')).toBeGreaterThanOrEqual(mockInsets.left);
  expect(sumAncestorStyle(element, 'paddingRight')).toBeGreaterThanOrEqual(mockInsets.right);
});
