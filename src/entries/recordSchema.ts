import { z } from 'zod';
import { CHOICE_VALUES, SHAPES, SYNC_STATES } from './entry';
import { MAX_LATITUDE, MAX_LONGITUDE, MAX_UTC_OFFSET_MINUTES } from './recordLimits';

const timestampSchema = z.iso.datetime({ offset: true, local: true });

export const recordSchema = z.object({
  id: z.string().min(1),
  startAt: timestampSchema,
  endAt: timestampSchema.nullish(),
  durationSec: z.int().nonnegative().nullish(),
  utcOffsetMinutes: z.number().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES).nullish(),
  shape: z.literal(SHAPES).nullish(),
  color: z.enum(CHOICE_VALUES.color).nullish(),
  amount: z.enum(CHOICE_VALUES.amount).nullish(),
  feeling: z.enum(CHOICE_VALUES.feeling).nullish(),
  odor: z.enum(CHOICE_VALUES.odor).nullish(),
  bloating: z.enum(CHOICE_VALUES.bloating).nullish(),
  blood: z.boolean().nullish(),
  stickyToilet: z.boolean().nullish(),
  placeGroup: z.enum(CHOICE_VALUES.placeGroup).nullish(),
  urgency: z.enum(CHOICE_VALUES.urgency).nullish(),
  pain: z.enum(CHOICE_VALUES.pain).nullish(),
  mucus: z.boolean().nullish(),
  tags: z.array(z.string().min(1)).nullish(),
  note: z.string().nullish(),
  lat: z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE).nullish(),
  lng: z.number().min(-MAX_LONGITUDE).max(MAX_LONGITUDE).nullish(),
  createdAt: timestampSchema.nullish(),
  updatedAt: timestampSchema.nullish(),
  deletedAt: timestampSchema.nullish(),
  syncState: z.enum(SYNC_STATES).nullish(),
});

export type ValidRecord = z.infer<typeof recordSchema>;
