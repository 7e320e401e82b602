export const SHAPES = [1, 2, 3, 4, 5, 6, 7] as const;
export const COLORS = ['brown', 'darkBrown', 'yellow', 'green', 'black', 'red', 'pale'] as const;
const AMOUNTS = ['tiny', 'small', 'medium', 'large'] as const;
export const FEELINGS = ['relieved', 'normal', 'strained', 'incomplete', 'painful'] as const;
const ODORS = ['mild', 'normal', 'strong'] as const;
export const BLOATING_LEVELS = ['none', 'some', 'a lot'] as const;
export const INTENSITIES = ['none', 'some', 'strong'] as const;
export const PLACE_GROUPS = [
  'home',
  'work',
  'school',
  'restaurant',
  'publicToilet',
  'shopping',
  'transit',
  'travel',
  'outdoors',
  'other',
] as const;
export const SYNC_STATES = ['local', 'synced', 'pending', 'conflict'] as const;

export type Shape = (typeof SHAPES)[number];
export type StoolColor = (typeof COLORS)[number];
export type Amount = (typeof AMOUNTS)[number];
export type Feeling = (typeof FEELINGS)[number];
export type Odor = (typeof ODORS)[number];
export type Bloating = (typeof BLOATING_LEVELS)[number];
export type Intensity = (typeof INTENSITIES)[number];
export type PlaceGroup = (typeof PLACE_GROUPS)[number];
export type SyncState = (typeof SYNC_STATES)[number];

/** The optional details of an entry. `null` and `false` mean "not recorded". */
export interface EntryDetails {
  shape: Shape | null;
  color: StoolColor | null;
  amount: Amount | null;
  feeling: Feeling | null;
  odor: Odor | null;
  bloating: Bloating | null;
  blood: boolean;
  stickyToilet: boolean;
  placeGroup: PlaceGroup | null;
  urgency: Intensity | null;
  pain: Intensity | null;
  mucus: boolean;
  tags: readonly string[];
  note: string;
  lat: number | null;
  lng: number | null;
}

/** The user-supplied part of an entry. Timestamps are epoch milliseconds. */
export interface EntryDraft extends EntryDetails {
  id: string;
  startAt: number;
  endAt: number | null;
  /** The recording device's offset at startAt, positive east of UTC. */
  utcOffsetMinutes: number | null;
}

/** A stored entry. One with a non-null deletedAt is a tombstone. */
export interface Entry extends EntryDraft {
  durationSec: number | null;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
  syncState: SyncState;
}

export const EMPTY_DETAILS: EntryDetails = {
  shape: null,
  color: null,
  amount: null,
  feeling: null,
  odor: null,
  bloating: null,
  blood: false,
  stickyToilet: false,
  placeGroup: null,
  urgency: null,
  pain: null,
  mucus: false,
  tags: [],
  note: '',
  lat: null,
  lng: null,
};

/** The allowed values of each single-choice text field, in display order. */
export const CHOICE_VALUES = {
  color: COLORS,
  amount: AMOUNTS,
  feeling: FEELINGS,
  odor: ODORS,
  bloating: BLOATING_LEVELS,
  placeGroup: PLACE_GROUPS,
  urgency: INTENSITIES,
  pain: INTENSITIES,
} as const;

export const BOOLEAN_FIELDS = ['blood', 'stickyToilet', 'mucus'] as const;

export type ChoiceField = keyof typeof CHOICE_VALUES;
export type ChoiceValue<Field extends ChoiceField> = (typeof CHOICE_VALUES)[Field][number];
export type BooleanField = (typeof BOOLEAN_FIELDS)[number];
