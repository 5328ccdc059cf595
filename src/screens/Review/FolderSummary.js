import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, FileName, Icon, Row } from '@/components/atoms';
import { TextButton } from '@/components/molecules';
import { useStores } from '@/store';
import { formatBytes, formatFolder, joinDetails } from '@/utils/format';
import { useExpandableList } from '@/utils/useExpandableList';
import { LeaveOutButton } from './LeaveOutButton';
import { useStyles } from './styles';

const INITIAL_FOLDER_COUNT = 3;

function FolderRow({ folder, fileCount, sizeBytes, isExcluded, onToggle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = formatFolder(folder);
  const totals = joinDetails([
    t('common.files', { count: fileCount }),
    formatBytes(sizeBytes),
  ]);
  return (
    <Row canStack style={styles.folderRow}>
      <Row isFlexible>
        <Icon name="folder" size={16} />
        <Row canWrap isFlexible style={styles.folderText}>
          <FileName color={isExcluded ? 'textMuted' : 'text'}>{name}</FileName>
          <Caption>{isExcluded ? t('review.leftOut') : totals}</Caption>
        </Row>
      </Row>
      <LeaveOutButton name={name} isExcluded={isExcluded} onPress={onToggle} />
    </Row>
  );
}

export const FolderSummary = observer(function FolderSummary() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { review } = useStores();
  const { shownItems, remainingItems, showMore } = useExpandableList(
    review.folders,
    INITIAL_FOLDER_COUNT,
  );
  if (shownItems.length === 0) return null;
  return (
    <View style={styles.folders}>
      {shownItems.map(item => (
        <FolderRow
          key={item.folder}
          {...item}
          isExcluded={review.exclusions.folders.includes(item.folder)}
          onToggle={() => review.toggleFolder(item.folder)}
        />
      ))}
      {remainingItems.length > 0 && (
        <TextButton
          trailingIcon="chevronDown"
          title={t('common.moreFolders', { count: remainingItems.length })}
          onPress={showMore}
        />
      )}
    </View>
  );
});
