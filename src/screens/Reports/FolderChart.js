import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, FileName, Icon, Row, Touchable } from '@/components/atoms';
import { Section } from '@/components/molecules';
import { sumShares } from '@/domain/reports/buildReport';
import {
  formatBytes,
  formatFolder,
  formatShare,
  joinDetails,
} from '@/utils/format';
import { useExpandableList } from '@/utils/useExpandableList';
import { LegendItem } from './LegendItem';
import { getShareLabel, ShareBar } from './ShareBar';
import { useStyles } from './styles';

const INITIAL_FOLDER_COUNT = 4;

function FolderBar({ name, share, maxBytes, isActive, icon, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { totalBytes, recoverableBytes } = share;
  const percent = formatShare(recoverableBytes / totalBytes);
  return (
    <Touchable
      label={`${getShareLabel(name, share, t)}, ${percent}`}
      onPress={onPress}
      style={styles.folder}
    >
      <Row>
        {icon && <Icon name={icon} size={16} />}
        <FileName variant="captionStrong" isFlexible>
          {name}
        </FileName>
        <Caption>{formatBytes(totalBytes)}</Caption>
      </Row>
      <ShareBar share={share} maxBytes={maxBytes} />
      {isActive && (
        <Caption>
          {joinDetails([
            t('reports.recoverableSize', {
              size: formatBytes(recoverableBytes),
            }),
            percent,
          ])}
        </Caption>
      )}
    </Touchable>
  );
}

export function FolderChart({ folders }) {
  const { t } = useTranslation();
  const [activeFolder, setActiveFolder] = useState(null);
  const { shownItems, remainingItems, showMore } = useExpandableList(
    folders,
    INITIAL_FOLDER_COUNT,
  );
  // The folders that are not shown share one bar, so the bars add up to the total.
  const remainder = sumShares(remainingItems);
  const maxBytes = Math.max(folders[0]?.totalBytes ?? 0, remainder.totalBytes);
  return (
    <Section
      variant="title"
      gap="xs"
      title={t('reports.byFolder')}
      trailing={<LegendItem color="primary" label={t('reports.recoverable')} />}
    >
      {shownItems.map(share => (
        <FolderBar
          key={share.folder}
          name={formatFolder(share.folder)}
          share={share}
          maxBytes={maxBytes}
          isActive={share.folder === activeFolder}
          onPress={() =>
            setActiveFolder(share.folder === activeFolder ? null : share.folder)
          }
        />
      ))}
      {remainingItems.length > 0 && (
        <FolderBar
          icon="chevronDown"
          name={t('common.moreFolders', { count: remainingItems.length })}
          share={remainder}
          maxBytes={maxBytes}
          onPress={showMore}
        />
      )}
    </Section>
  );
}
