import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/atoms';
import { Button } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useStores } from '@/store';
import { playSelectionHaptic } from '@/utils/haptics';
import { ToastHost } from '../common/ToastHost';
import { useToggleMember } from '../common/useToggleMember';
import { CandidateStrip } from './CandidateStrip';
import { ComparePanes } from './ComparePanes';
import { useStyles } from './styles';

/** The kept copy above a candidate. */
export function CompareView({ group, members, index, onIndexChange, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { selection, toast } = useStores();
  const toggleMember = useToggleMember(group);
  // The upper photo stays the same when the selection changes.
  const [referenceIndex] = useState(() =>
    members.findIndex(member => !member.isSelected),
  );
  const reference = members[referenceIndex];
  const candidates = members.filter(member => member !== reference);
  const candidate = index === referenceIndex ? candidates[0] : members[index];

  const hasStrip = candidates.length > 1;

  const keepCandidate = () => {
    const refusal = selection.keepInsteadOfBest(group, candidate.asset.id);
    const isBestStillKept =
      !candidate.isBest && !selection.getMembers(group)[0].isSelected;
    if (refusal) {
      toast.show({ message: t(`selection.refusal.${refusal}`) });
    } else if (isBestStillKept) {
      toast.show({ message: t('viewer.bothKept') });
    }
    playSelectionHaptic();
  };
  const position = t('common.position', {
    position: members.indexOf(candidate) + 1,
    total: members.length,
  });

  return (
    <Screen
      isFixed
      header={
        <Header
          title={t('group.compare')}
          detail={position}
          onClose={onClose}
        />
      }
      overlay={<ToastHost />}
    >
      <ComparePanes members={[reference, candidate]} onToggle={toggleMember} />
      <Row canStack style={styles.controls}>
        {hasStrip && (
          <CandidateStrip
            candidates={candidates}
            activeCandidate={candidate}
            onSelect={member => onIndexChange(members.indexOf(member))}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          title={t('viewer.keepThis')}
          onPress={keepCandidate}
          style={!hasStrip && styles.wideButton}
        />
      </Row>
    </Screen>
  );
}
