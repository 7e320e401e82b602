import { TEST_LOGIN } from '../../dev/fakes/testLogin';
import { clickButton } from '../pageActions';
import { defineScreenshot, scrollContent } from './defineScreenshot';

const SETUP_URL = '/server?purpose=sync';

function getRow(page, role, title) {
  return page.getByRole(role, { name: new RegExp(`^${title}`) }).last();
}

function centerElement(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function submitLogin(page, t, overrides = {}) {
  for (const [field, value] of Object.entries({ ...TEST_LOGIN, ...overrides })) {
    await page.getByLabel(t(`sync.server.${field}`), { exact: true }).fill(value);
  }
  await clickButton(page, t('sync.server.connectAndSync'));
}

/** Loads Settings with a dev menu whose handle is transparent. */
async function openSettings(page) {
  await page.goto('/settings?sample=typicalYear');
  await page.addStyleTag({ content: '[aria-label="Dev menu"] { opacity: 0 !important }' });
}

async function clickDevControl(page, label) {
  await clickButton(page, 'Dev menu');
  await page.getByLabel(label, { exact: true }).click();
  await clickButton(page, 'Close dev menu');
}

async function turnSyncOn(page, t) {
  await openSettings(page);
  await getRow(page, 'switch', t('sync.toggle')).click();
  await submitLogin(page, t);
  await page.getByText(t('sync.nothingPending')).waitFor();
  await page.clock.fastForward('02:00');
  await centerElement(getRow(page, 'button', t('sync.syncNow')));
}

async function syncAfterDevControl(page, t, label) {
  await turnSyncOn(page, t);
  await clickDevControl(page, label);
  await getRow(page, 'button', t('sync.syncNow')).click();
}

async function openConflicts(page, t, label) {
  await syncAfterDevControl(page, t, label);
  await getRow(page, 'button', t('sync.conflicts.count', { count: 1 })).click();
}

defineScreenshot('sync-off', {
  url: '/settings',
  prepare: (page, t) => centerElement(getRow(page, 'switch', t('sync.toggle'))),
});
defineScreenshot('sync-on', { prepare: turnSyncOn });

for (const [name, label] of [
  ['sync-offline', 'Offline'],
  ['sync-error', 'Unreachable'],
  ['sync-conflict-count', 'Conflicting edit'],
]) {
  defineScreenshot(name, {
    prepare: (page, t) => syncAfterDevControl(page, t, label),
  });
}

defineScreenshot('server', { url: SETUP_URL });
defineScreenshot('server-notes', { url: SETUP_URL, prepare: (page) => scrollContent(page, 900) });
defineScreenshot('server-invalid', {
  url: SETUP_URL,
  prepare: (page, t) =>
    submitLogin(page, t, { address: 'http://nas.example/dav', userName: '', password: '' }),
});
defineScreenshot('server-wrong-password', {
  url: SETUP_URL,
  prepare: (page, t) => submitLogin(page, t, { password: 'mistyped' }),
});
defineScreenshot('server-connected', {
  async prepare(page, t) {
    await turnSyncOn(page, t);
    await getRow(page, 'button', t('sync.server.title')).click();
  },
});

defineScreenshot('conflicts-empty', { url: '/conflicts' });
defineScreenshot('conflicts-list', {
  prepare: (page, t) => openConflicts(page, t, 'Conflicting edit'),
});

for (const [name, label] of [
  ['conflict-edited', 'Conflicting edit'],
  ['conflict-deleted', 'Conflicting delete'],
]) {
  defineScreenshot(name, {
    async prepare(page, t) {
      await openConflicts(page, t, label);
      await page.getByRole('button', { name: t('entry.conflict') }).click();
    },
  });
}

defineScreenshot('health-denied', {
  async prepare(page, t) {
    await openSettings(page);
    await clickDevControl(page, 'Health denied');
    await getRow(page, 'switch', t('health.title')).click();
    await centerElement(page.getByText(t('health.title')));
  },
});
defineScreenshot('health-unavailable', {
  async prepare(page, t) {
    await openSettings(page);
    await clickDevControl(page, 'Health unavailable');
    // The row reads the access again on foreground.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await centerElement(page.getByText(t('health.unavailable.title')));
  },
});
defineScreenshot('dev-menu-sync', {
  async prepare(page) {
    await openSettings(page);
    await clickButton(page, 'Dev menu');
    await centerElement(page.getByLabel('Refusing'));
  },
});
