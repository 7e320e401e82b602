import { HStack, Image, Link, Text, VStack, type ImageProps } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  activityBackgroundTint,
  background,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  shapes,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { ThemeColors } from '../ui/tokens';

export type ActivityColors = Pick<
  ThemeColors,
  'background' | 'accentSurface' | 'text' | 'secondaryText' | 'primary' | 'onPrimary'
>;

export interface ActivityLink {
  label: string;
  symbol: ImageProps['systemName'];
  url: string;
}

export interface TimerActivityProps {
  title: string;
  status: string;
  startAt: number;
  /** The instant at which the displayed time stops counting. */
  expiresAt: number;
  done: ActivityLink;
  discard: ActivityLink;
  lightColors: ActivityColors;
  darkColors: ActivityColors;
}

/**
 * Babel compiles this function to a string that the widget extension evaluates, so it can refer
 * only to its parameters and to @expo/ui exports under their own names.
 */
export function renderTimerActivity(
  props: TimerActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const bannerColors = environment.colorScheme === 'dark' ? props.darkColors : props.lightColors;
  // The Dynamic Island is black in both themes.
  const islandColors = props.darkColors;
  const singleLine = [lineLimit(1), minimumScaleFactor(0.6)];

  function renderLabel(label: string, size: number, color: string): ReactElement {
    const labelFont = font({ size, weight: 'semibold', design: 'rounded' });
    return <Text modifiers={[labelFont, foregroundStyle(color)].concat(singleLine)}>{label}</Text>;
  }

  // Timer text takes all the width that it is offered. h:mm:ss needs about 3.7 times the font size.
  function renderTime(size: number, weight: 'thin' | 'semibold', color: string): ReactElement {
    return (
      <Text
        timerInterval={{ lower: new Date(props.startAt), upper: new Date(props.expiresAt) }}
        countsDown={false}
        modifiers={singleLine.concat(
          font({ size, weight, design: 'rounded' }),
          monospacedDigit(),
          foregroundStyle(color),
          multilineTextAlignment('trailing'),
          frame({ width: size * 4, alignment: 'trailing' }),
        )}
      />
    );
  }

  function renderHeading(colors: ActivityColors): ReactElement {
    return (
      <VStack alignment="leading" modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}>
        {renderLabel(props.title, 17, colors.text)}
        {renderLabel(props.status, 13, colors.secondaryText)}
      </VStack>
    );
  }

  // A Link launches the app. The event of a Button is lost while the app is not running.
  function renderLink(link: ActivityLink, fillColor: string, labelColor: string): ReactElement {
    return (
      <Link destination={link.url}>
        <HStack
          spacing={6}
          modifiers={[
            padding({ horizontal: 12 }),
            frame({ maxWidth: Infinity, minHeight: 44 }),
            background(fillColor, shapes.capsule()),
          ]}
        >
          <Image
            systemName={link.symbol}
            size={17}
            color={labelColor}
            modifiers={[accessibilityHidden()]}
          />
          {renderLabel(link.label, 16, labelColor)}
        </HStack>
      </Link>
    );
  }

  function renderLinks(colors: ActivityColors): ReactElement {
    return (
      <HStack spacing={10}>
        {renderLink(props.discard, colors.accentSurface, colors.text)}
        {renderLink(props.done, colors.primary, colors.onPrimary)}
      </HStack>
    );
  }

  const timerIcon = <Image systemName="timer" size={16} color={islandColors.primary} />;
  const bannerTint = activityBackgroundTint(bannerColors.background);
  return {
    banner: (
      <VStack spacing={10} modifiers={[padding({ all: 16 }), bannerTint]}>
        <HStack>
          {renderHeading(bannerColors)}
          {renderTime(44, 'thin', bannerColors.text)}
        </HStack>
        {renderLinks(bannerColors)}
      </VStack>
    ),
    bannerSmall: (
      <HStack modifiers={[padding({ all: 10 }), bannerTint]}>
        {renderHeading(bannerColors)}
        {renderTime(18, 'semibold', bannerColors.text)}
      </HStack>
    ),
    compactLeading: timerIcon,
    compactTrailing: renderTime(14, 'semibold', islandColors.primary),
    minimal: timerIcon,
    expandedLeading: renderHeading(islandColors),
    expandedTrailing: renderTime(24, 'thin', islandColors.text),
    expandedBottom: renderLinks(islandColors),
  };
}
