import { clickButton, clickControl } from '../pageActions';
import { defineScreenshot, scrollContent } from './defineScreenshot';

function defineInsightsScreenshot(
  name,
  { tab, range = 'month', sample = undefined, prepare = undefined },
) {
  defineScreenshot(`insights-${name}`, {
    url: '/insights',
    sample,
    async prepare(page, t) {
      await clickControl(page, 'tab', t(`insights.tabs.${tab}`));
      await clickControl(page, 'radio', t(`insights.ranges.${range}`));
      await prepare?.(page, t);
    },
  });
}

async function selectChartItem(page, chartIndex) {
  await page
    .getByRole('slider')
    .nth(chartIndex)
    .click({ position: { x: 95, y: 60 } });
  await scrollContent(page, 200);
}

async function scrollToHeading(page, name) {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await scrollContent(page, -30);
}

for (const tab of ['overview', 'habits', 'status']) {
  defineInsightsScreenshot(tab, { tab });
  defineInsightsScreenshot(`${tab}-sparse`, { tab, sample: 'firstDays' });
  defineInsightsScreenshot(`${tab}-heavy`, { tab, range: 'year', sample: 'heavy' });
}
defineScreenshot('insights-empty', { url: '/insights', sample: 'empty' });
defineInsightsScreenshot('heatmap', {
  tab: 'overview',
  range: 'week',
  prepare: (page) => selectChartItem(page, 2),
});
defineInsightsScreenshot('selection', {
  tab: 'habits',
  prepare: (page) => selectChartItem(page, 0),
});
defineInsightsScreenshot('colors', {
  tab: 'status',
  range: 'year',
  sample: 'heavy',
  prepare: (page, t) => scrollToHeading(page, t('entry.fields.color')),
});
defineInsightsScreenshot('symptoms', {
  tab: 'status',
  prepare: (page, t) => scrollToHeading(page, t('insights.symptoms.title')),
});
defineInsightsScreenshot('entries', {
  tab: 'status',
  prepare: (page, t) =>
    page.getByRole('button', { name: t('insights.symptoms.names.urgency') }).click(),
});
defineInsightsScreenshot('tags', {
  tab: 'habits',
  prepare: (page, t) => clickButton(page, t('tagComparison.open')),
});
defineScreenshot('insights-tags-empty', { url: '/tag-comparison', sample: 'empty' });
