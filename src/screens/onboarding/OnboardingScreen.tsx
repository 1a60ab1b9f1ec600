import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectRegion } from '../../state/prayer/selectors';
import { settingsChanged } from '../../state/settings';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { NotificationOptIn } from '../reminders/NotificationOptIn';
import type { ScreenProps } from '../routes';
import { parseLinkId } from '../routeTypes';
import { AccentChoice, LanguageChoice, ThemeChoice } from '../shared/AppearanceChoices';
import { NotFoundScreen } from '../shared/NotFoundScreen';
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

  function finishOnboarding(): void {
    dispatch(settingsChanged({ onboardingComplete: true }));
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  const isUnanswered = step.name === 'location' && !hasRegion;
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
            variant={isUnanswered ? 'secondary' : 'primary'}
            label={t(isUnanswered ? 'skip' : 'next')}
            onPress={() => navigation.push('Onboarding', { step: nextStep.name })}
          />
        ) : (
          <Button label={t('finish')} onPress={finishOnboarding} />
        )
      }
    >
      <step.Content />
    </StepLayout>
  );
}

function LanguageStep() {
  const { t } = useTranslation('settings');
  return (
    <Card title={t('language')}>
      <LanguageChoice />
    </Card>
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
