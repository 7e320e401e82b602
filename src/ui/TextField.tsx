import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FieldError } from './FieldError';
import { MAX_FONT_SCALE, Text } from './Text';
import { createThemedStyles, useThemeColors } from './theme';
import { FONT_FAMILIES, RADII, SPACING } from './tokens';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves `label` to screen readers, for a field whose heading already names it. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** A control after the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            isFocused && styles.focusedInput,
            errorMessage !== undefined && styles.invalidInput,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.block,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.sheet,
    color: colors.text,
    fontFamily: FONT_FAMILIES['400'],
    fontSize: 16,
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
  focusedInput: {
    borderColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineColor: colors.accentSurface,
  },
  invalidInput: { borderColor: colors.danger },
}));
