import { Text } from '../../ui/Text';

export function EmailAddress({ email }: { email: string }) {
  return (
    <Text variant="heading" maxScale={1.2} direction="ltr" centered>
      {email}
    </Text>
  );
}
