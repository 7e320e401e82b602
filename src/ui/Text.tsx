import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useThemeColors } from './theme';
import {
  FONT_FAMILIES,
  TYPOGRAPHY,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from './tokens';

export const MAX_FONT_SCALE = 2;

/** True for a language whose script Nunito lacks. Fallback glyphs would all have one weight. */
export const UsesSystemFontContext = createContext(false);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight = TYPOGRAPHY[variant].fontWeight,
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useThemeColors();
  // The hero variant shows only digits.
  const fontStyle =
    useContext(UsesSystemFontContext) && variant !== 'hero'
      ? { fontWeight: weight }
      : { fontFamily: FONT_FAMILIES[weight], fontWeight: undefined };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        { ...TYPOGRAPHY[variant], ...fontStyle, color: colors[color], textAlign: align },
        // Fitting does not scale a lineHeight. If layout rounds the frame below it, no size fits,
        // and the text shrinks to 4 points.
        props.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
      {...props}
    />
  );
}
