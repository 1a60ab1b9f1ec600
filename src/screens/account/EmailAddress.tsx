import { Text } from '../../ui/Text';

export function EmailAddress({ email }: { email: string }) {
  return (
    <Text variant="heading" maxScale={1.2} direction="ltr" centered>
      {/* The zero-width space makes a long address wrap before its domain. */}
      {email.replace('@', '\u200B@')}
    </Text>
  );
}
