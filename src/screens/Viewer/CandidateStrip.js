import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Cell, Photo, Touchable } from '@/components/atoms';
import { useStyles } from './styles';

export function CandidateStrip({ candidates, activeCandidate, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const renderCandidate = ({ item }) => {
    const isActive = item === activeCandidate;
    return (
      <Touchable
        role="radio"
        aria-checked={isActive}
        label={t('viewer.compareWith', { name: item.asset.filename })}
        onPress={() => onSelect(item)}
      >
        <Photo
          uri={item.asset.uri}
          isFaded={!isActive}
          style={[styles.stripPhoto, isActive && styles.activeStripPhoto]}
        />
      </Touchable>
    );
  };
  return (
    <Cell style={styles.strip}>
      <FlashList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={candidates}
        renderItem={renderCandidate}
        keyExtractor={member => member.asset.id}
      />
    </Cell>
  );
}
