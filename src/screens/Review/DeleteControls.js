import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/atoms';
import { Button, TextButton } from '@/components/molecules';
import { useStores } from '@/store';

// Longer than the system takes to show its dialog. While the dialog is open, it
// covers the control that this delay reveals.
export const STOP_WAITING_DELAY_MS = 15_000;

function WaitingNote({ position, total, onStopWaiting }) {
  const { t } = useTranslation();
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(true), STOP_WAITING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isOverdue)
    return (
      <TextButton title={t('review.stopWaiting')} onPress={onStopWaiting} />
    );
  return (
    <Text variant="captionStrong" isCentered>
      {total > 1
        ? t('review.waitingMany', { position, total })
        : t('review.waiting')}
    </Text>
  );
}

/** What deleting means on this platform, or that the system's dialog is open. */
export const DeletionNote = observer(function DeletionNote() {
  const { t } = useTranslation();
  const { review, deletion } = useStores();
  if (deletion.activity === 'waiting') {
    return (
      <WaitingNote
        key={deletion.dialogIndex}
        position={deletion.dialogIndex + 1}
        total={review.dialogCount}
        onStopWaiting={() => deletion.stopWaiting()}
      />
    );
  }
  if (review.deletableAssets.length === 0) return null;
  const textKey = review.supportsTrash ? 'review.trash' : 'review.permanent';
  return (
    <Text variant="caption" isCentered>
      <Text variant="captionStrong">{t(`${textKey}.title`)}</Text>{' '}
      {t(`${textKey}.message`)}
    </Text>
  );
});

export const DeleteButton = observer(function DeleteButton() {
  const { t } = useTranslation();
  const { review, deletion } = useStores();
  const count = review.deletableAssets.length;
  const deleteReviewed = () => deletion.deleteReviewed();

  if (deletion.isBusy)
    return <Button isBusy title={t(`review.activity.${deletion.activity}`)} />;
  if (count > 0)
    return (
      <Button
        variant="danger"
        icon="trash"
        title={t('review.delete', { count })}
        onPress={deleteReviewed}
      />
    );
  // With only rejected files, the attempt sends nothing and updates the results.
  if (review.entries.length > 0)
    return <Button title={t('review.finish')} onPress={deleteReviewed} />;
  return <Button isDisabled title={t('review.nothing')} />;
});
