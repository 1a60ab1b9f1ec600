import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackScreen } from '../../ui/StackScreen';
import { Star } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/context';
import { useIsShortWindow } from '../../ui/windowLayout';
import { EmailAddress } from './EmailAddress';

interface SignInLayoutProps {
  icon: IconName;
  heading: string;
  message: string;
  /** Shown below `message`. */
  email?: string;
  submitButton: ReactNode;
  children: ReactNode;
}

export function SignInLayout({ icon, heading, message, email, submitButton, children }: SignInLayoutProps) {
  const { t } = useTranslation('account');
  const { palette } = useTheme();
  // On a small phone the emblem would push the field behind the keyboard.
  const isCompact = useIsShortWindow();
  return (
    <StackScreen title={t('signIn')} footer={submitButton}>
      <ScrollContent>
        <View>
          {!isCompact && (
            <View style={styles.emblem}>
              <Star size={64} fill={palette.tint}>
                <Icon name={icon} size={26} color={palette.action} />
              </Star>
              <Text role="heading" variant="title" centered>
                {heading}
              </Text>
            </View>
          )}
          <Text tone="soft" size={14} maxScale={1.3} centered>
            {message}
          </Text>
          {email !== undefined && <EmailAddress email={email} />}
        </View>
        {children}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ emblem: { alignItems: 'center', gap: 8, marginBottom: 4 } });
