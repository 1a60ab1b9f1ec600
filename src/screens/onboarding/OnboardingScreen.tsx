import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectRegion } from '../../state/prayer/selectors';
import { settingsChanged } from '../../state/settings';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { NotificationOptIn } from '../reminders/NotificationOptIn';
import type { ScreenProps } from '../routes';
import { parseLinkId } from '../routeTypes';
import { AccentChoice, ThemeChoice } from '../shared/AppearanceChoices';
import { NotFoundScreen } from '../shared/NotFoundScreen';
import { usePermissionStatus } from '../shared/usePermissionStatus';
import { LanguageStep } from './LanguageStep';
import { LocationStep } from './LocationStep';
import { StepLayout } from './StepLayout';

const STEPS = [
  { name: 'language', icon: null, Content: LanguageStep },
  { name: 'theme', icon: 'palette', Content: ThemeStep },
  { name: 'location', icon: 'map-marker', Content: LocationStep },
  { name: 'notifications', icon: 'bell-ring', Content: NotificationOptIn },
] as const;

/** Each step is pushed as a screen of its own, so the system's back gesture returns to the previous one. */
export function OnboardingScreen({ navigation, route: { params } }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation('prayer', { keyPrefix: 'onboarding' });
  const dispatch = useAppDispatch();
  const hasRegion = useAppSelector(selectRegion) !== null;
  const stepIndex = STEPS.findIndex(({ name }) => name === parseLinkId(params?.step ?? 'language'));
  const step = STEPS[stepIndex];
  const nextStep = STEPS[stepIndex + 1];
  if (!step) return <NotFoundScreen />;

  function openStep(name: string): void {
    // A double tap must not push the step twice.
    if (navigation.isFocused()) navigation.push('Onboarding', { step: name });
  }

  function finishOnboarding(): void {
    dispatch(settingsChanged({ onboardingComplete: true }));
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  const isStepIncomplete = step.name === 'location' && !hasRegion;
  return (
    <StepLayout
      icon={step.icon}
      title={t(`${step.name}.title`)}
      message={t(`${step.name}.message`)}
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      headerAction={nextStep && <Button variant="plain" label={t('skipAll')} onPress={finishOnboarding} />}
      footerAction={
        nextStep ? (
          <Button
            variant={isStepIncomplete ? 'secondary' : 'primary'}
            label={t(isStepIncomplete ? 'skip' : 'next')}
            onPress={() => openStep(nextStep.name)}
          />
        ) : (
          <FinishButton onPress={finishOnboarding} />
        )
      }
    >
      <step.Content />
    </StepLayout>
  );
}

/** Secondary while the step's own permission button is the main action. */
function FinishButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('prayer');
  const { status } = usePermissionStatus();
  return (
    <Button
      variant={status === 'granted' ? 'primary' : 'secondary'}
      label={t('onboarding.finish')}
      onPress={onPress}
    />
  );
}

function ThemeStep() {
  const { t } = useTranslation('settings');
  return (
    <>
      <Card title={t('theme')}>
        <ThemeChoice />
      </Card>
      <Card title={t('accent')}>
        <AccentChoice />
      </Card>
    </>
  );
}
