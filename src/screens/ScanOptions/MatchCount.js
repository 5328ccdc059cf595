import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Caption } from '@/components/atoms';
import { useStores } from '@/store';
import { useAnnouncement } from '@/utils/useAnnouncement';

function getMessage({ parsedFilter, listingState, matchCount, assets }, t) {
  if (!parsedFilter.isValid) return t('options.invalid');
  if (listingState === 'loading') return t('options.counting');
  if (listingState === 'failed') return t('options.countFailed');
  if (assets.length === 0) return t('options.noPhotos');
  if (matchCount === 0) return t('options.noMatch');
  return t('options.matches', { matchCount, count: assets.length });
}

export const MatchCount = observer(function MatchCount() {
  const { t } = useTranslation();
  const { scanOptions, permission } = useStores();
  const message = permission.isGranted
    ? getMessage(scanOptions, t)
    : t('welcome.deniedTitle');
  useAnnouncement(message);
  return (
    <Caption
      isCentered

      color={scanOptions.canStart ? 'textMuted' : 'danger'}
    >
      {message}
    </Caption>
  );
});
