import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import {
  Caption,
  CheckMark,
  Column,
  FileName,
  Touchable,
} from '@/components/atoms';
import { useStores } from '@/store';
import { formatFolder } from '@/utils/format';
import { playSelectionHaptic } from '@/utils/haptics';
import { useStyles } from './styles';

export const FolderRow = observer(function FolderRow({ folder, fileCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scanOptions } = useStores();
  const isChecked = scanOptions.form.folders.includes(folder);
  const name = formatFolder(folder);
  const photoCount = t('common.photos', { count: fileCount });
  const toggleFolder = () => {
    playSelectionHaptic();
    scanOptions.toggleFolder(folder);
  };
  return (
    <Touchable
      role="checkbox"
      label={`${name}, ${photoCount}`}
      aria-checked={isChecked}
      onPress={toggleFolder}
      style={styles.folderRow}
    >
      <Column isFlexible>
        <FileName>{name}</FileName>
        <Caption>{photoCount}</Caption>
      </Column>
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
});
