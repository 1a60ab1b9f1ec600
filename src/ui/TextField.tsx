import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors, useTheme } from './theme/context';
import { FONTS, RADIUS } from './theme/tokens';
import { useAndroidBack } from './useAndroidBack';

const MAX_QUERY_LENGTH = 100;

interface InputBoxProps extends TextInputProps {
  radius: number;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function InputBox({
  radius,
  hasError,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const { direction, fontScale, scheme } = useTheme();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const focusColor = isFocused ? colors.action : 'transparent';
  return (
    <View
      style={[
        styles.box,
        {
          borderRadius: radius,
          backgroundColor: colors.tint,
          borderColor: hasError ? colors.danger : focusColor,
        },
      ]}
    >
      {leading}
      <TextInput
        {...inputProps}
        allowFontScaling={false}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.soft}
        cursorColor={colors.action}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          // Unlike Text, TextInput takes textAlign as a physical side on every platform.
          {
            color: colors.text,
            fontSize: 15 * Math.min(fontScale, 1.5),
            textAlign: direction === 'rtl' ? 'right' : 'left',
          },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps) {
  const { danger } = useColors();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <InputBox aria-label={label} radius={RADIUS.chip} hasError={Boolean(error)} {...inputProps} />
      {error ? (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={18} color={danger} />
          <Text variant="caption" tone="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : (
        hint !== undefined && (
          <Text variant="caption" tone="soft">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onFocus' | 'onSubmitEditing' | 'testID'
> {
  /** Shown as the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation('common');
  const hasQuery = inputProps.value !== '';
  const clearQuery = () => inputProps.onChangeText('');
  useAndroidBack(hasQuery, clearQuery);
  return (
    <InputBox
      {...inputProps}
      aria-label={label}
      placeholder={label}
      radius={RADIUS.pill}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.searchIcon}>
          <Icon name="magnify" />
        </View>
      }
      trailing={hasQuery && <Button iconOnly icon="close" label={t('clearSearch')} onPress={clearQuery} />}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1.5 },
  // The box's border shows focus instead of an outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 12,
    paddingVertical: 8,
    fontFamily: FONTS.regular,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  searchIcon: { marginStart: 12, marginEnd: -4 },
  error: { flexDirection: 'row', gap: 4 },
  errorText: { flex: 1 },
});
