import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, FileName, Row } from '@/components/atoms';
import { MemberCheckbox, MemberStamp } from '@/components/molecules';
import {
  formatBytes,
  formatDateTime,
  formatDimensions,
  formatFolder,
} from '@/utils/format';
import { MemberNotes } from './MemberNotes';
import { MemberPhoto } from './MemberPhoto';
import { useStyles } from './styles';

function formatFields(asset) {
  return {
    size: formatBytes(asset.sizeBytes),
    dimensions: formatDimensions(asset),
    date: formatDateTime(asset.createdAt),
    folder: formatFolder(asset.folder),
  };
}

/** A detail, marked when it differs from the best copy's. */
function Field({ value, bestValue }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const markProps =
    value === bestValue
      ? { variant: 'caption', color: 'textMuted' }
      : {
          variant: 'captionStrong',
          accessibilityHint: t('group.differs'),
          style: styles.differingField,
        };
  return <FileName {...markProps}>{value}</FileName>;
}

export function SimilarMember({ member, index, bestAsset, onToggle, onView }) {
  const styles = useStyles();
  const fields = formatFields(member.asset);
  const bestFields = formatFields(bestAsset);
  return (
    <Column
      gap="sm"
      role="group"
      aria-label={member.asset.filename}
      style={index % 2 === 0 ? styles.leftCell : styles.rightCell}
    >
      <View>
        <MemberPhoto
          member={member}
          onView={onView}
          style={styles.similarPhoto}
        />
        <MemberStamp isSelected={member.isSelected} isOnPhoto />
        <MemberCheckbox member={member} onToggle={onToggle} />
      </View>
      <Column style={styles.details}>
        <FileName>{member.asset.filename}</FileName>
        <Row gap="xs" canWrap>
          <Field value={fields.size} bestValue={bestFields.size} />
          <Field value={fields.dimensions} bestValue={bestFields.dimensions} />
        </Row>
        <Field value={fields.date} bestValue={bestFields.date} />
        <Field value={fields.folder} bestValue={bestFields.folder} />
        <MemberNotes member={member} />
      </Column>
    </Column>
  );
}
