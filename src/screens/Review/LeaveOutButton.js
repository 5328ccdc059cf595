import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/atoms';
import { TextButton } from '@/components/molecules';
import { useStores } from '@/store';

export const LeaveOutButton = observer(function LeaveOutButton({
  name,
  isExcluded,
  onPress,
}) {
  const { t } = useTranslation();
  const { deletion } = useStores();
  return (
    <Row>
      <TextButton
        title={isExcluded ? t('review.include') : t('review.leaveOut')}
        label={t(isExcluded ? 'review.includeLabel' : 'review.leaveOutLabel', {
          name,
        })}
        isDisabled={deletion.isBusy}
        onPress={onPress}
      />
    </Row>
  );
});
