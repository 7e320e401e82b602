import type { Entry, EntryDetails, PlaceGroup, Shape } from '../../src/entries/entry';
import { createEntryDraft, createRevision } from '../../src/entries/revisions';
import { SECOND_MS } from '../../src/utils/timeUnits';
import type { Random } from './createRandom';

/** `spread` is the largest deviation from the centre, in degrees. */
const AREAS: Record<PlaceGroup, { lat: number; lng: number; spread: number }> = {
  home: { lat: 38.7223, lng: -9.1393, spread: 0.00005 },
  work: { lat: 38.7436, lng: -9.1602, spread: 0.00005 },
  school: { lat: 38.7527, lng: -9.1587, spread: 0.0005 },
  restaurant: { lat: 38.715, lng: -9.15, spread: 0.015 },
  publicToilet: { lat: 38.73, lng: -9.14, spread: 0.02 },
  shopping: { lat: 38.7546, lng: -9.1886, spread: 0.001 },
  transit: { lat: 38.7678, lng: -9.099, spread: 0.002 },
  travel: { lat: 41.1496, lng: -8.611, spread: 0.02 },
  outdoors: { lat: 38.79, lng: -9.39, spread: 0.03 },
  other: { lat: 38.7, lng: -9.2, spread: 0.02 },
};

const NOTES = [
  'After a long run',
  'Slept badly',
  'Big dinner last night, with a lot of beans',
  'Started the new tablets today',
  'Long train day',
];
const TAG_PROBABILITIES = { coffee: 0.3, dairy: 0.2, stress: 0.1, 'spicy food': 0.06, iron: 0.015 };

function generatePlace({ getBoolean, getFraction, pickItem }: Random): Partial<EntryDetails> {
  const placeGroup = pickItem<PlaceGroup>(
    getBoolean(0.8) ? ['home', 'home', 'home', 'work'] : (Object.keys(AREAS) as PlaceGroup[]),
  );
  const { lat, lng, spread } = AREAS[placeGroup];
  return {
    placeGroup,
    lat: Number((lat + (getFraction() * 2 - 1) * spread).toFixed(6)),
    lng: Number((lng + (getFraction() * 2 - 1) * spread).toFixed(6)),
  };
}

function generateSymptoms({ getBoolean, pickItem }: Random, shape: Shape): Partial<EntryDetails> {
  if (shape <= 2) {
    return {
      feeling: pickItem(['strained', 'incomplete', 'painful']),
      pain: pickItem([null, 'some', 'strong']),
      blood: getBoolean(0.08),
    };
  }
  if (shape >= 6) {
    return {
      urgency: pickItem(['some', 'strong']),
      bloating: pickItem([null, 'some', 'a lot']),
      mucus: getBoolean(0.1),
      stickyToilet: getBoolean(0.2),
    };
  }
  return {
    feeling: pickItem([null, 'relieved', 'normal']),
    urgency: pickItem([null, 'none']),
    pain: pickItem([null, 'none']),
    bloating: pickItem([null, 'none']),
  };
}

function generateDetails(random: Random, shape: Shape): Partial<EntryDetails> {
  const { getBoolean, pickItem } = random;
  return {
    color: getBoolean(0.94)
      ? pickItem(['brown', 'brown', 'brown', 'darkBrown'])
      : pickItem(['yellow', 'yellow', 'yellow', 'green', 'green', 'green', 'black', 'red', 'pale']),
    amount: pickItem([null, 'tiny', 'small', 'medium', 'medium', 'large']),
    odor: getBoolean(0.15) ? pickItem(['mild', 'normal', 'strong']) : null,
    note: getBoolean(0.1) ? pickItem(NOTES) : '',
    ...generateSymptoms(random, shape),
    ...generatePlace(random),
  };
}

/** Returns a plausible entry. The tag "dairy" raises the probability of a loose shape. */
export function generateEntry(random: Random, startAt: number): Entry {
  const { getBoolean, getInteger, getUuid, pickItem } = random;
  const tags = Object.entries(TAG_PROBABILITIES)
    .filter(([, probability]) => getBoolean(probability))
    .map(([tag]) => tag);
  const isLoose = getBoolean(tags.includes('dairy') ? 0.45 : 0.07);
  const shape = pickItem<Shape>(
    isLoose ? [6, 6, 6, 7] : [1, 2, 2, 3, 3, 3, 3, 3, 4, 4, 4, 4, 4, 4, 4, 4, 5, 5, 5],
  );
  const durationSec = getBoolean(0.02) ? getInteger(900, 1800) : getInteger(50, 560);
  const endAt = getBoolean(0.8) ? startAt + durationSec * SECOND_MS : null;
  const draft = {
    ...createEntryDraft(getUuid(), startAt, endAt),
    ...(getBoolean(0.85) && generateDetails(random, shape)),
    shape: getBoolean(0.97) ? shape : null,
    tags,
  };
  return createRevision(draft, undefined, { now: endAt ?? startAt, isSyncOn: false });
}
