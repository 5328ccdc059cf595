import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Caption } from '@/components/atoms';
import { Banner, Button, IconNote } from '@/components/molecules';
import { useStores } from '@/store';
import { useAnnouncement } from '@/utils/useAnnouncement';

const PurchaseStatus = observer(function PurchaseStatus() {
  const { t } = useTranslation();
  const { notice, isPending } = useStores().purchase;
  const noticeText = notice && t(`upgrade.notice.${notice}`);
  useAnnouncement(noticeText ?? (isPending ? t('upgrade.pending') : null));

  if (notice === 'unreachable')
    return <Banner tone="danger" icon="wifiOff" title={noticeText} />;
  if (isPending)
    return (
      <Banner
        tone="warning"
        icon="clock"
        title={t('upgrade.pending')}
        message={t('upgrade.pendingMessage')}
      />
    );
  return notice && <Banner tone="warning" icon="info" title={noticeText} />;
});

function ICloudNote() {
  const { t } = useTranslation();
  const { isApplePhotosLibrary } = useStores().review;
  return (
    isApplePhotosLibrary && (
      <IconNote
        icon="cloudOff"
        variant="caption"
        text={t('upgrade.iCloudNote')}
      />
    )
  );
}

const BuyButton = observer(function BuyButton() {
  const { t } = useTranslation();
  const { purchase } = useStores();
  const { activity, displayPrice, isPending } = purchase;
  const isDisabled = activity !== null || isPending;

  if (activity === 'loadingPrice' || activity === 'buying') {
    return <Button isBusy title={t(`upgrade.activity.${activity}`)} />;
  }
  if (displayPrice === null) {
    return (
      <Button
        title={t('common.tryAgain')}
        isDisabled={isDisabled}
        onPress={() => purchase.loadPrice()}
      />
    );
  }
  return (
    <Button
      title={t('upgrade.buy', { price: displayPrice })}
      isDisabled={isDisabled}
      onPress={() => purchase.buy()}
    />
  );
});

const RestoreControls = observer(function RestoreControls() {
  const { t } = useTranslation();
  const { purchase } = useStores();
  const isRestoring = purchase.activity === 'restoring';
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        title={
          isRestoring ? t('upgrade.activity.restoring') : t('upgrade.restore')
        }
        isBusy={isRestoring}
        isDisabled={purchase.activity !== null}
        onPress={() => purchase.restore()}
      />
      <Caption isCentered>{t('upgrade.note')}</Caption>
    </>
  );
});

export const PURCHASE_FOOTER = {
  above: <ICloudNote />,
  action: (
    <>
      <PurchaseStatus />
      <BuyButton />
    </>
  ),
  below: <RestoreControls />,
};
