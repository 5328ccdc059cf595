import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/atoms';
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

  const openComparison = () =>
    navigation.navigate('Viewer', { groupId: group.id, isComparing: true });

  return (
    <Row canStack>
      {group.kind === 'similar' && (
        <Column isFlexible>
          <Button
            isCompact
            variant="secondary"
            title={t('group.compare')}
            onPress={openComparison}
          />
        </Column>
      )}
      <Column isFlexible>
        <Button
          isCompact
          variant="secondary"
          title={t('group.keepAll')}
          onPress={keepAll}
        />
      </Column>
      {nextGroup ? (
        <TextButton
          trailingIcon="chevronRight"
          title={t('group.next')}
          onPress={() => showGroup(nextGroup)}
        />
      ) : (
        // Without this control, "Keep all" would take the position of "Next group".
        <TextButton
          trailingIcon="chevronRight"
          title={t('group.backToList')}
          onPress={navigation.goBack}
        />
      )}
    </Row>
  );
}
