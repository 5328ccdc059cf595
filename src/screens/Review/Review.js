import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useStores } from '@/store';
import { buildReviewRows } from './buildReviewRows';
import { DeleteButton, DeletionNote } from './DeleteControls';
import { FailedCheck } from './FailedCheck';
import { ReviewRow } from './ReviewRow';
import { ReviewSummary } from './ReviewSummary';

const LIST_PROPS = {
  renderItem: ({ item }) => <ReviewRow row={item} />,
  keyExtractor: row => row.key,
  getItemType: row => row.type,
};

const FOOTER = {
  above: <DeletionNote />,
  action: <DeleteButton />,
};

export const Review = observer(function Review({ navigation }) {
  const { t } = useTranslation();
  const { review, deletion, selection } = useStores();
  const { entries, exclusions } = review;
  const rows = useMemo(
    () => buildReviewRows(entries, exclusions),
    [entries, exclusions],
  );

  useEffect(() => {
    review.open();
    return () => review.close();
  }, [review]);

  // The viewer, opened from here, can change the selection.
  useEffect(
    () =>
      reaction(
        () => selection.changeCount,
        () => {
          if (!deletion.isBusy) review.refresh();
        },
      ),
    [selection, deletion, review],
  );

  // Leaving is refused until the deletion has an outcome.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (deletion.isBusy) event.preventDefault();
      }),
    [navigation, deletion],
  );

  const header = (
    <Header title={t('review.title')} onBack={navigation.goBack} />
  );
  if (review.state === 'failed') return <FailedCheck header={header} />;
  if (review.state !== 'ready') {
    return (
      <Screen
        header={header}
        footer={{
          action: <Button isBusy title={t('review.activity.checking')} />,
        }}
      >
        <EmptyState
          isFan
          title={t('review.checkingTitle')}
          message={t('review.checkingMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      list={{ ...LIST_PROPS, data: rows }}
      footer={FOOTER}
    >
      <ReviewSummary />
    </Screen>
  );
});
