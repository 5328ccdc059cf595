import { View } from 'react-native';
import { Caption, Card, Column, FileName, Row } from '@/components/atoms';
import { MemberCheckbox, MemberStamp } from '@/components/molecules';
import {
  formatDateTime,
  formatFolder,
  formatSizeAndDimensions,
} from '@/utils/format';
import { MemberNotes } from './MemberNotes';
import { MemberPhoto } from './MemberPhoto';
import { useStyles } from './styles';

export function IdenticalMember({ member, onToggle, onView }) {
  const styles = useStyles();
  const { asset, isSelected } = member;
  return (
    <Card
      role="group"
      aria-label={asset.filename}
      fill={isSelected ? 'background' : 'primarySubtle'}
      style={styles.identicalCard}
    >
      <Row gap="md" canStack style={styles.identicalContent}>
        <View>
          <MemberPhoto
            member={member}
            onView={onView}
            style={styles.identicalPhoto}
          />
          <MemberStamp isSelected={isSelected} isOnPhoto />
        </View>
        <Column isFlexible style={styles.details}>
          <FileName style={styles.identicalName}>{asset.filename}</FileName>
          <Caption>{formatSizeAndDimensions(asset)}</Caption>
          <Caption>{formatDateTime(asset.createdAt)}</Caption>
          <FileName variant="caption" color="textMuted">
            {formatFolder(asset.folder)}
          </FileName>
          <MemberNotes member={member} />
        </Column>
      </Row>
      <MemberCheckbox member={member} onToggle={onToggle} />
    </Card>
  );
}
