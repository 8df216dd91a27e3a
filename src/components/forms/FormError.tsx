import { Text } from '@/components/ui/Text';

/** A failure that belongs to no field, such as an unreachable server. */
export function FormError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}
