import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Cell, Column, Row } from '@/components/atoms';
import { Button, TextButton } from '@/components/molecules';
import { useStores } from '@/store';

export function GroupActions({ group, nextGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hiddenGroups, toast } = useStores();
  const showGroup = ({ id }) => navigation.setParams({ groupId: id });

  const keepAll = () => {
    const undoHide = hiddenGroups.hide(group);
    const onUndo = () => {
      undoHide();
      if (navigation.isFocused()) showGroup(group);
    };
    toast.show({ message: t('group.keptAll'), onUndo });
    if (nextGroup) {
      showGroup(nextGroup);
    } else {
      navigation.goBack();
    }
  };

  return (
    <Column gap="xs">
      <Row canStack>
        {group.kind === 'similar' && (
          <Cell>
            <Button
              isCompact
              variant="secondary"
              icon="columns"
              title={t('group.compare')}
              onPress={() =>
                navigation.navigate('Viewer', {
                  groupId: group.id,
                  isComparing: true,
                })
              }
            />
          </Cell>
        )}
        <Cell>
          <Button
            isCompact
            variant="secondary"
            title={t('group.keepAll')}
            onPress={keepAll}
          />
        </Cell>
      </Row>
      {nextGroup && (
        <TextButton
          variant="bodyStrong"
          trailingIcon="chevronRight"
          title={t('group.next')}
          onPress={() => showGroup(nextGroup)}
        />
      )}
    </Column>
  );
}
