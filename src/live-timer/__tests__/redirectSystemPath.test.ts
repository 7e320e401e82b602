import { buildLiveTimerLink } from '../../services/liveTimerLinks';
import { redirectSystemPath } from '../redirectSystemPath';

describe.each([buildLiveTimerLink('done', 'session-1'), 'privy://live-timer/%%'])('%s', (path) => {
  it('opens Home at launch', () => {
    expect(redirectSystemPath({ path, initial: true })).toBe('/');
  });

  it('keeps the current screen of a running app', () => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  });
});

it('passes any other link to the router', () => {
  expect(redirectSystemPath({ path: 'privy://calendar', initial: false })).toBe('privy://calendar');
});
