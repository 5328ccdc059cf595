import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Caption, Column, Text } from '@/components/atoms';
import { ListRow, Section, StrictnessPicker } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useStores } from '@/store';
import appConfig from '../../../app.json';
import { ToastHost } from '../common/ToastHost';
import { useAccessAction } from '../common/useAccessAction';
import { PurchaseRows } from './PurchaseRows';
import { styles } from './styles';

const HiddenGroupsRow = observer(function HiddenGroupsRow() {
  const { t } = useTranslation();
  const { hiddenGroups, toast } = useStores();
  if (hiddenGroups.count === 0) return null;

  const title = t('settings.hidden');
  const subtitle = t('settings.hiddenCount', { count: hiddenGroups.count });
  const showHiddenGroups = async () => {
    await hiddenGroups.showAll();
    toast.show({ message: t('settings.shownAgain') });
  };
  return (
    <ListRow
      icon="eyeOff"
      title={title}
      subtitle={subtitle}
      label={[title, subtitle, t('group.showAgain')].join(', ')}
      trailing={
        <Text variant="captionStrong" style={styles.link}>
          {t('group.showAgain')}
        </Text>
      }
      onPress={showHiddenGroups}
    />
  );
});

export const Settings = observer(function Settings({ navigation }) {
  const { t } = useTranslation();
  const { settings, permission } = useStores();
  const accessAction = useAccessAction();
  return (
    <Screen
      header={<Header title={t('settings.title')} onBack={navigation.goBack} />}
      overlay={<ToastHost />}
    >
      <Column gap="xl">
        <Section title={t('settings.strictness')}>
          <StrictnessPicker
            value={settings.values.defaultStrictness}
            onChange={defaultStrictness =>
              settings.update({ defaultStrictness })
            }
          />
        </Section>
        <Section title={t('settings.photos')} gap="none">
          <ListRow
            icon="images"
            trailingIcon="externalLink"
            title={t('settings.manageAccess')}
            subtitle={t(`access.${permission.status}`)}
            onPress={accessAction.onPress}
          />
          <HiddenGroupsRow />
        </Section>
        <Section title={t('settings.purchase')} gap="none">
          <PurchaseRows />
        </Section>
        <Section title={t('settings.about')} gap="none">
          <ListRow
            icon="shieldCheck"
            title={t('privacy.title')}
            subtitle={t('settings.privacyHint')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Section>
        <Caption isCentered>
          {t('settings.version', { version: appConfig.expo.version })}
        </Caption>
      </Column>
    </Screen>
  );
});
