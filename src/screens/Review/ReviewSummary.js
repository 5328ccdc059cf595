import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '@/components/atoms';
import { Banner, IconNote } from '@/components/molecules';
import { useStores } from '@/store';
import { formatBytes } from '@/utils/format';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useAccessAction } from '../common/useAccessAction';
import { FolderSummary } from './FolderSummary';
import { useStyles } from './styles';

export const ReviewSummary = observer(function ReviewSummary() {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    entries,
    sizeBytes,
    dialogCount,
    hasInvisibleFiles,
    isApplePhotosLibrary,
  } = useStores().review;
  const accessAction = useAccessAction();
  const rejectedCount = entries.reduce(
    (count, entry) => count + entry.rejections.length,
    0,
  );
  const size = formatBytes(sizeBytes);
  const label = `${size} ${t('review.toRecover')}`;
  useAnnouncement(label);
  return (
    <>
      <Row
        gap="md"
        canWrap
        accessible
        role="summary"
        aria-label={label}
        style={styles.total}
      >
        <Text variant="display">{size}</Text>
        <Text>{t('review.toRecover')}</Text>
      </Row>
      {rejectedCount > 0 && (
        <Banner
          tone="warning"
          icon="triangleAlert"
          title={t('review.rejected', { count: rejectedCount })}
          message={t(
            hasInvisibleFiles
              ? 'review.invisibleMessage'
              : 'review.rejectedMessage',
          )}
          action={hasInvisibleFiles && accessAction}
        />
      )}
      {dialogCount > 1 && (
        <Banner
          tone="warning"
          icon="info"
          title={t('review.dialogsTitle', { count: dialogCount })}
          message={t('review.dialogsMessage')}
        />
      )}

      {isApplePhotosLibrary && (
        <IconNote
          icon="info"
          variant="caption"
          text={t('review.stillImagesOnly')}
        />
      )}
      <FolderSummary />
    </>
  );
});
