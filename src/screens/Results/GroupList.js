import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, SegmentedControl } from '@/components/molecules';
import { Screen } from '@/components/template';
import { useStores } from '@/store';
import { KIND_ICONS } from '../common/kindIcons';
import { ScanScope } from '../common/ScanScope';
import { SELECTION_FOOTER } from '../common/selectionFooter';
import { StatusBanners } from '../common/StatusBanners';
import { ToastHost } from '../common/ToastHost';
import { GroupCard } from './GroupCard';
import { Toolbar } from './Toolbar';

const renderGroup = ({ item }) => <GroupCard group={item} />;
const getGroupId = group => group.id;

export const GroupList = observer(function GroupList({ header }) {
  const { t } = useTranslation();
  const { results } = useStores();
  const { groupsByKind } = results;
  const { scan } = results.header;
  const [chosenKind, setChosenKind] = useState(null);
  const kind =
    chosenKind ?? (groupsByKind.identical.length > 0 ? 'identical' : 'similar');
  const groups = groupsByKind[kind];
  const hasGroups = groups.length > 0;

  const tabs = Object.entries(KIND_ICONS).map(([value, icon]) => ({
    value,
    icon,
    title: t(`results.tab.${value}`, { count: groupsByKind[value].length }),
  }));

  return (
    <Screen
      header={header}
      list={
        hasGroups && {
          data: groups,
          renderItem: renderGroup,
          keyExtractor: getGroupId,
        }
      }
      footer={SELECTION_FOOTER}
      overlay={<ToastHost />}
    >
      <StatusBanners />
      {scan.similarityEnabled && (
        <SegmentedControl
          isTabs
          label={t('results.tabs')}
          options={tabs}
          value={kind}
          onChange={setChosenKind}
        />
      )}
      <ScanScope scan={scan} />
      {hasGroups && kind === 'similar' && (
        <Banner
          tone="warning"
          icon={KIND_ICONS.similar}
          title={t('results.similarTitle')}
          message={t('results.similarMessage')}
        />
      )}
      {hasGroups ? (
        <Toolbar />
      ) : (
        <EmptyState
          isMuted
          title={t(`results.emptyTab.${kind}.title`)}
          message={t(`results.emptyTab.${kind}.message`)}
        />
      )}
    </Screen>
  );
});
