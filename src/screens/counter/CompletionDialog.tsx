import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getIdleTimeout } from '../../domain/counter/touches';
import { useServices } from '../../services/context';
import { Button } from '../../ui/Button';
import { InlineDialog } from '../../ui/Dialog';
import { DialogEmblem } from '../../ui/DialogEmblem';
import { Text } from '../../ui/Text';
import type { TouchTiming } from './useCounting';

export interface Completion {
  summary: ReactNode;
  /** Absent where counting cannot go past the target. */
  onContinue?(): void;
}

interface CompletionDialogProps extends Completion {
  /** The last count since the screen opened, or null if there was none. */
  getLastTouch(): TouchTiming | null;
  onReset(): void;
  onUndo?(): void;
}

/** The buttons stay disabled until an idle timeout passes, so that taps made with closed eyes press nothing. */
export function CompletionDialog({
  summary,
  onContinue,
  getLastTouch,
  onReset,
  onUndo,
}: CompletionDialogProps) {
  const { t } = useTranslation('counter');
  const { clock } = useServices();
  const navigation = useNavigation();
  const [recentTouch, setRecentTouch] = useState(getLastTouch);
  const disabled = recentTouch !== null;

  useEffect(() => {
    if (!recentTouch) return;
    const timeout = setTimeout(() => setRecentTouch(null), getIdleTimeout(recentTouch.intervalMs));
    return () => clearTimeout(timeout);
  }, [recentTouch]);

  function restartIdleTimeout(): void {
    const timestamp = clock.now();
    setRecentTouch((previous) => previous && { timestamp, intervalMs: timestamp - previous.timestamp });
  }

  return (
    <InlineDialog
      title={t('completion.title')}
      ignoresBackdrop
      onAnyTouch={restartIdleTimeout}
      onClose={navigation.goBack}
      actions={[
        <Button
          key="reset"
          variant="secondary"
          label={t('completion.restart')}
          disabled={disabled}
          onPress={onReset}
        />,
        <Button
          key="action"
          label={t(onContinue ? 'completion.continue' : 'sequence.finish')}
          disabled={disabled}
          onPress={onContinue ?? navigation.goBack}
        />,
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
              {onContinue && (
                <Button
                  variant="plain"
                  icon="close"
                  label={t('completion.leave')}
                  onPress={navigation.goBack}
                />
              )}
            </>
          )}
        </View>
      }
    >
      <DialogEmblem icon="check" />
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
