import { IconNote } from '@/components/molecules';
import { useAnnouncement } from '@/utils/useAnnouncement';

export function FieldError({ message }) {
  useAnnouncement(message);
  return (
    <IconNote
      accessible
      role="alert"
      icon="circleAlert"
      color="danger"
      text={message}
    />
  );
}
