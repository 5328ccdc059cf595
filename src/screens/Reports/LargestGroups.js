import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Caption, Column, Text, Touchable } from '@/components/atoms';
import { FileRow, Section } from '@/components/molecules';
import { formatBytes, formatDate } from '@/utils/format';

function GroupRow({ group, bestAsset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`group.${group.kind}`, { count: group.memberIds.length });
  const date = formatDate(bestAsset.createdAt);
  const size = formatBytes(group.reclaimableBytes);
  return (
    <Touchable
      label={t('group.open', { title, name: bestAsset.filename, date, size })}
      onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
    >
      <FileRow
        hasDivider
        uri={bestAsset.uri}
        name={title}
        detail={date}
        trailing={<Text variant="bodyStrong">{size}</Text>}
      />
    </Touchable>
  );
}

export function LargestGroups({ groups, results }) {
  const { t } = useTranslation();
  return (
    <Section variant="title" gap="xs" title={t('reports.largest')}>
      <Column>
        {groups.map(group => (
          <GroupRow
            key={group.id}
            group={group}
            bestAsset={results.getAsset(group.bestId)}
          />
        ))}
        {groups.length === 0 && <Caption>{t('reports.noGroups')}</Caption>}
      </Column>
    </Section>
  );
}
