import type { ImageRequireSource } from 'react-native';

import type { BooleanField, ChoiceField, ChoiceValue } from '../entries/entry';

type ChoiceImages = { [Field in ChoiceField]: Record<ChoiceValue<Field>, ImageRequireSource> };

// Metro resolves assets at build time, so each path must be a string literal.
export const CHOICE_IMAGES: ChoiceImages = {
  color: {
    brown: require('../../assets/illustrations/choices/color-brown.svg'),
    darkBrown: require('../../assets/illustrations/choices/color-dark-brown.svg'),
    yellow: require('../../assets/illustrations/choices/color-yellow.svg'),
    green: require('../../assets/illustrations/choices/color-green.svg'),
    black: require('../../assets/illustrations/choices/color-black.svg'),
    red: require('../../assets/illustrations/choices/color-red.svg'),
    pale: require('../../assets/illustrations/choices/color-pale.svg'),
  },
  amount: {
    tiny: require('../../assets/illustrations/choices/amount-tiny.svg'),
    small: require('../../assets/illustrations/choices/amount-small.svg'),
    medium: require('../../assets/illustrations/choices/amount-medium.svg'),
    large: require('../../assets/illustrations/choices/amount-large.svg'),
  },
  feeling: {
    relieved: require('../../assets/illustrations/choices/feeling-relieved.svg'),
    normal: require('../../assets/illustrations/choices/feeling-normal.svg'),
    strained: require('../../assets/illustrations/choices/feeling-strained.svg'),
    incomplete: require('../../assets/illustrations/choices/feeling-incomplete.svg'),
    painful: require('../../assets/illustrations/choices/feeling-painful.svg'),
  },
  odor: {
    mild: require('../../assets/illustrations/choices/odor-mild.svg'),
    normal: require('../../assets/illustrations/choices/odor-normal.svg'),
    strong: require('../../assets/illustrations/choices/odor-strong.svg'),
  },
  bloating: {
    none: require('../../assets/illustrations/choices/bloating-none.svg'),
    some: require('../../assets/illustrations/choices/bloating-some.svg'),
    'a lot': require('../../assets/illustrations/choices/bloating-a-lot.svg'),
  },
  placeGroup: {
    home: require('../../assets/illustrations/choices/place-group-home.svg'),
    work: require('../../assets/illustrations/choices/place-group-work.svg'),
    school: require('../../assets/illustrations/choices/place-group-school.svg'),
    restaurant: require('../../assets/illustrations/choices/place-group-restaurant.svg'),
    publicToilet: require('../../assets/illustrations/choices/place-group-public-toilet.svg'),
    shopping: require('../../assets/illustrations/choices/place-group-shopping.svg'),
    transit: require('../../assets/illustrations/choices/place-group-transit.svg'),
    travel: require('../../assets/illustrations/choices/place-group-travel.svg'),
    outdoors: require('../../assets/illustrations/choices/place-group-outdoors.svg'),
    other: require('../../assets/illustrations/choices/place-group-other.svg'),
  },
  urgency: {
    none: require('../../assets/illustrations/choices/urgency-none.svg'),
    some: require('../../assets/illustrations/choices/urgency-some.svg'),
    strong: require('../../assets/illustrations/choices/urgency-strong.svg'),
  },
  pain: {
    none: require('../../assets/illustrations/choices/pain-none.svg'),
    some: require('../../assets/illustrations/choices/pain-some.svg'),
    strong: require('../../assets/illustrations/choices/pain-strong.svg'),
  },
};

export const BOOLEAN_IMAGES: Record<BooleanField, ImageRequireSource> = {
  blood: require('../../assets/illustrations/choices/blood.svg'),
  stickyToilet: require('../../assets/illustrations/choices/sticky-toilet.svg'),
  mucus: require('../../assets/illustrations/choices/mucus.svg'),
};
