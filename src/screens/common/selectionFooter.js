import { useIsFocused, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Caption, Column, Text } from '@/components/atoms';
import { Button } from '@/components/molecules';
import { useStores } from '@/store';
import { formatBytes, joinDetails } from '@/utils/format';
import { useAnnouncement } from '@/utils/useAnnouncement';

const SelectionTotals = observer(function SelectionTotals() {
  const { t } = useTranslation();
  const { fileCount, similarCount, sizeBytes } = useStores().selection.totals;
  const files = t('common.files', { count: fileCount });
  const size = formatBytes(sizeBytes);
  const label = t('selection.announcement', { files, size });
  useAnnouncement(useIsFocused() ? label : null);

  const details = joinDetails([
    files,
    similarCount > 0 && t('selection.similarCount', { count: similarCount }),
  ]);
  return (
    <Column accessible role="summary" aria-label={label}>
      <Text variant="metric">{size}</Text>
      <Caption>{fileCount > 0 ? details : t('selection.nothing')}</Caption>
    </Column>
  );
});

const ReviewButton = observer(function ReviewButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selection } = useStores();
  return (
    <Button
      isCompact
      title={t('selection.review')}
      isDisabled={selection.totals.fileCount === 0}
      onPress={() => navigation.navigate('Review')}
    />
  );
});

/** The `footer` of Results and Group Detail. Its parts observe the totals themselves. */
export const SELECTION_FOOTER = {
  beside: <SelectionTotals />,
  action: <ReviewButton />,
};
