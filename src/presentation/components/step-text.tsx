import { Fragment, type ReactNode } from 'react';
import { type StyleProp, Text, type TextStyle } from 'react-native';

import { annotateTemperatures } from '@/domain/parsing/annotate-temperatures';

import { RADII } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { FONTS, TEXT_STYLES } from '../theme/typography';
import { AppText } from './app-text';

const HINT_FONT_SCALE = 0.85;

interface StepTextProps {
  text: string;
  variant: 'body' | 'instruction';
  style?: StyleProp<TextStyle>;
}

/** A step, with each temperature's equivalents beside it. */
export function StepText({ text, variant, style }: StepTextProps): ReactNode {
  const styles = useStyles();
  const fontSize = TEXT_STYLES[variant].fontSize * HINT_FONT_SCALE;
  return (
    <AppText variant={variant} style={style}>
      {annotateTemperatures(text).map((segment, index) => (
        <Fragment key={index}>
          {segment.text}
          {segment.hint !== null && ' '}
          {/* Nested text has no padding on iOS or Android, so no-break spaces pad the hint and keep it on one line. */}
          {segment.hint !== null && (
            <Text style={[styles.hint, { fontSize }]}>{` ${segment.hint} `.replaceAll(' ', '\u00A0')}</Text>
          )}
        </Fragment>
      ))}
    </AppText>
  );
}

const useStyles = createThemedStyles((colours) => ({
  hint: {
    borderRadius: RADII.chip,
    backgroundColor: colours.accentContainer,
    color: colours.accent,
    fontFamily: FONTS.bold,
  },
}));
