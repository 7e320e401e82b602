import { clickButton } from '../pageActions';
import { defineScreenshot, scrollContent } from './defineScreenshot';

async function logShapes(page, t, shapes) {
  for (const number of shapes) {
    const shape = t('entry.shapeLabel', { number, name: t(`entry.shapes.${number}`) });
    await page
      .getByRole('button', { name: t('home.quickLog.action', { shape }) })
      .dispatchEvent('click');
    await page.waitForTimeout(650);
  }
}

defineScreenshot('home', { prepare: (page) => page.waitForTimeout(1500) });
defineScreenshot('home-empty', { sample: 'empty', time: '2026-10-21T08:10+01:00' });
defineScreenshot('home-night', {
  time: '2026-10-21T23:10+01:00',
  prepare: (page) => page.waitForTimeout(1500),
});
defineScreenshot('home-crowded', {
  sample: 'crowdedDay',
  time: '2026-10-21T19:10+01:00',
  prepare: (page) => page.waitForTimeout(4000),
});
defineScreenshot('home-scrolled', { sample: 'heavy', prepare: (page) => scrollContent(page, 260) });
defineScreenshot('home-golden', {
  sample: 'empty',
  prepare: (page, t) => logShapes(page, t, [1, 2, 3, 4, 5, 6, 7, 3, 5, 4]),
});
defineScreenshot('home-running', {
  async prepare(page, t) {
    await clickButton(page, t('home.start'));
    await clickButton(page, t('common.back'));
  },
});
