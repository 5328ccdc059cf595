import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/atoms';
import { Button, TextButton } from '@/components/molecules';
import { useStores } from '@/store';
import { playSelectionHaptic } from '@/utils/haptics';

const BatchSelectButton = observer(function BatchSelectButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { purchase, selection, toast } = useStores();
  const title = t('results.selectAll');

  const selectAllButBest = () => {
    playSelectionHaptic();
    const onUndo = selection.selectAllButBest();
    toast.show({
      message: t('results.selectedAll'),
      onUndo,
      isPersistent: true,
    });
  };
  const buttonProps = purchase.isPremium
    ? { icon: 'checkCheck', onPress: selectAllButBest }
    : {
        icon: 'lock',
        label: t('common.needsPremium', { label: title }),
        onPress: () => navigation.navigate('Upgrade'),
      };
  return (
    <Button isCompact variant="secondary" title={title} {...buttonProps} />
  );
});

export const Toolbar = observer(function Toolbar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { results, selection } = useStores();
  const order = t(`results.order.${results.order}`);
  const skippedCount = results.data.skippedFiles.length;
  const clearProps = selection.isCleared
    ? { title: t('results.undoClear'), onPress: () => selection.undoClear() }
    : { title: t('results.clear'), onPress: () => selection.clear() };

  return (
    <Column>
      <Row canStack>
        <Column isFlexible>
          <BatchSelectButton />
        </Column>
        <Button isCompact variant="secondary" {...clearProps} />
      </Row>
      <Row canWrap isSpread>
        <TextButton
          leadingIcon="arrowUpDown"
          color="textMuted"
          title={order}
          label={t('results.orderLabel', { order })}
          onPress={() =>
            results.setOrder(results.order === 'largest' ? 'newest' : 'largest')
          }
        />

        {skippedCount > 0 && (
          <TextButton
            leadingIcon="circleAlert"
            trailingIcon="chevronRight"
            color="textMuted"
            title={t('results.skippedShort', { count: skippedCount })}
            onPress={() => navigation.navigate('SkippedFiles')}
          />
        )}
      </Row>
    </Column>
  );
});
