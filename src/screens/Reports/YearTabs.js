import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Row, Text, Touchable } from '@/components/atoms';
import { formatBytes } from '@/utils/format';
import { getShareLabel } from './ShareBar';
import { useStyles } from './styles';

/** One tab for each year, newest first, so that any library shows twelve bars. */
export function YearTabs({ years, activeYear, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Row role="tablist" aria-label={t('reports.years')}>
        {[...years].reverse().map(share => {
          const isActive = share.year === activeYear;
          const color = isActive ? 'background' : 'text';
          return (
            <Touchable
              key={share.year}
              role="tab"
              aria-selected={isActive}
              label={getShareLabel(share.year, share, t)}
              onPress={() => onSelect(share.year)}
              style={[styles.year, isActive && styles.activeYear]}
            >
              <Text variant="buttonCompact" color={color}>
                {share.year}
              </Text>
              <Text variant="caption" color={color}>
                {formatBytes(share.totalBytes)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}
