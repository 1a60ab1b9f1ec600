import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRestDuration } from '../../domain/counter/touches';
import { useServices } from '../../services/context';
import { Button } from '../../ui/Button';
import { InlineDialog } from '../../ui/Dialog';
import { Icon } from '../../ui/Icon';
import { Star } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/context';
import type { TouchTiming } from './useCounting';

export interface Completion {
  summary: ReactNode;
  actionLabel: string;
  onAction(): void;
}

interface CompletionDialogProps extends Completion {
  /** The last count since the screen opened, or null if there was none. */
  getLastTouch(): TouchTiming | null;
  onReset(): void;
  onUndo?(): void;
}

/** The buttons stay disabled until the hand has rested, so that taps made with closed eyes press nothing. */
export function CompletionDialog({
  summary,
  actionLabel,
  onAction,
  getLastTouch,
  onReset,
  onUndo,
}: CompletionDialogProps) {
  const { t } = useTranslation('counter');
  const { clock } = useServices();
  const { palette } = useTheme();
  const navigation = useNavigation();
  const [unrestedTouch, setUnrestedTouch] = useState(getLastTouch);
  const disabled = unrestedTouch !== null;

  useEffect(() => {
    if (!unrestedTouch) return;
    const timeout = setTimeout(() => setUnrestedTouch(null), getRestDuration(unrestedTouch.intervalMs));
    return () => clearTimeout(timeout);
  }, [unrestedTouch]);

  function extendRest(): void {
    const timestamp = clock.now();
    setUnrestedTouch((previous) => previous && { timestamp, intervalMs: timestamp - previous.timestamp });
  }

  return (
    <InlineDialog
      title={t('completion.title')}
      ignoresBackdrop
      onAnyTouch={extendRest}
      onClose={navigation.goBack}
      actions={[
        <Button
          key="reset"
          variant="secondary"
          label={t('completion.restart')}
          disabled={disabled}
          onPress={onReset}
        />,
        <Button key="action" label={actionLabel} disabled={disabled} onPress={onAction} />,
      ]}
      footer={
        <View style={styles.footer}>
          {disabled ? (
            <Text variant="caption" tone="soft" maxScale={1.2} centered>
              {t('completion.restHint')}
            </Text>
          ) : (
            <>
              {onUndo && (
                <Button
                  variant="plain"
                  icon="undo"
                  label={t('undo')}
                  aria-label={t('completion.undo')}
                  onPress={onUndo}
                />
              )}
              <Button
                variant="plain"
                icon="close"
                label={t('completion.leave')}
                onPress={navigation.goBack}
              />
            </>
          )}
        </View>
      }
    >
      <View style={styles.emblem}>
        <Star size={92} stroke={palette.bead}>
          <Icon name="check" size={40} color={palette.onAccent} />
        </Star>
      </View>
      {summary}
    </InlineDialog>
  );
}

export function CompletionSummary({ title, detail }: { title: string; detail: string }) {
  return (
    <View>
      <Text variant="title" size={20} centered>
        {title}
      </Text>
      <Text size={14} maxScale={1.4} tone="soft" centered>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    minHeight: 44,
    marginTop: 8,
    marginBottom: -12,
  },
});
