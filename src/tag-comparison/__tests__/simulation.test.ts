import { simulateTagCallOuts } from '../../../dev/samples/simulateTagCallOuts';

const OPTIONS = { userCount: 300, dayCount: 180, seed: 1 };

it.each([0, 0.5, 0.8])(
  'shows a call-out to at most 7%% of users with 8 unrelated tags at persistence %d',
  (persistence) => {
    expect(simulateTagCallOuts({ ...OPTIONS, persistence }).anyTag).toBeLessThanOrEqual(0.07);
  },
);

it('finds a tag that raises loose days from 15% to 50% in at least 90% of 180-day logs', () => {
  const rates = simulateTagCallOuts({ ...OPTIONS, persistence: 0, taggedLooseRate: 0.5 });

  expect(rates.firstTagLoose).toBeGreaterThanOrEqual(0.9);
});
