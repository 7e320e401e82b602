import type { ParseKeys, TFunction } from 'i18next';
import type { ChoiceField, ChoiceValue, Shape } from '../entries/entry';

const RANKS_WITH_OWN_MESSAGE = [10, 20, 30, 40, 50, 60, 70, 80, 90] as const;

/** Returns the shape's number and name, such as "4 · Smooth log". */
export function getShapeLabel(shape: Shape | null, t: TFunction): string {
  return shape === null
    ? t('entry.noShape')
    : t('entry.shapeLabel', { number: shape, name: t(`entry.shapes.${shape}`) });
}

export function getChoiceLabel<Field extends ChoiceField>(
  field: Field,
  value: ChoiceValue<Field>,
  t: TFunction,
): string {
  // TypeScript does not correlate `field` with `value` inside a template literal.
  return t(`entry.choices.${field}.${value}` as Extract<ParseKeys, `entry.choices.${string}`>);
}

export function getGoldenMessage(rank: number, t: TFunction): string {
  const messageKey = RANKS_WITH_OWN_MESSAGE.find((other) => other === rank) ?? 'later';
  return t(`entry.golden.messages.${messageKey}`, { rank });
}
