import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { ImageRequireSource } from 'react-native';

import type { BooleanField, ChoiceField, ChoiceValue } from '../entries/entry';
import { BOOLEAN_IMAGES, CHOICE_IMAGES } from './choiceImages';

interface DecorativeImageProps {
  source: ImageRequireSource;
  size: number;
}

interface ChoiceIllustrationProps<Field extends ChoiceField> {
  field: Field;
  value: ChoiceValue<Field>;
  size: number;
}

interface BooleanIllustrationProps {
  field: BooleanField;
  size: number;
}

function DecorativeImage({ source, size }: DecorativeImageProps): ReactElement {
  return (
    <Image
      source={source}
      style={{ width: size, height: size }}
      contentFit="contain"
      accessible={false}
      accessibilityLabel=""
      aria-hidden
    />
  );
}

/** The picture of one value of a single-choice field. The parent supplies the label. */
export function ChoiceIllustration<Field extends ChoiceField>({
  field,
  value,
  size,
}: ChoiceIllustrationProps<Field>): ReactElement {
  return <DecorativeImage source={CHOICE_IMAGES[field][value]} size={size} />;
}

/** The picture of a boolean field. The parent supplies the label. */
export function BooleanIllustration({ field, size }: BooleanIllustrationProps): ReactElement {
  return <DecorativeImage source={BOOLEAN_IMAGES[field]} size={size} />;
}
