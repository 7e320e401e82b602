import { simulateTagCallOuts } from '../dev/samples/simulateTagCallOuts';

const USER_COUNT = 5000;
const SEED = 1;

const rows = [90, 180, 365].flatMap((dayCount) =>
  [0, 0.5, 0.8].map((persistence) => {
    const options = { userCount: USER_COUNT, seed: SEED, dayCount, persistence };
    return {
      dayCount,
      persistence,
      falseCallOutRate: simulateTagCallOuts(options).anyTag,
      detectionRate: simulateTagCallOuts({ ...options, taggedLooseRate: 0.5 }).firstTagLoose,
    };
  }),
);

console.table(rows);
