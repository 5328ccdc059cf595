import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Column, Spacer } from '@/components/atoms';
import {
  Button,
  EmptyState,
  FeatureList,
  Headline,
  Illustration,
  TextButton,
} from '@/components/molecules';
import { Screen } from '@/components/template';
import { useStores } from '@/store';
import { createResetAction } from '@/utils/createResetAction';
import { useAccessAction } from '../common/useAccessAction';

const FEATURE_ICONS = {
  'welcome.private': 'wifiOff',
  'welcome.readOnly': 'scanSearch',
  'welcome.approval': 'shieldCheck',
};

const OPEN_HOME = createResetAction(['Home']);

export const Welcome = observer(function Welcome({ navigation }) {
  const { t } = useTranslation();
  const { permission } = useStores();
  const action = <Button {...useAccessAction()} />;

  const { isGranted } = permission;
  useEffect(() => {
    if (isGranted) navigation.dispatch(OPEN_HOME);
  }, [isGranted, navigation]);

  if (permission.status === 'denied') {
    const notNowButton = (
      <TextButton
        variant="bodyStrong"
        title={t('welcome.notNow')}
        onPress={() => navigation.dispatch(OPEN_HOME)}
      />
    );
    return (
      <Screen footer={{ action, below: notNowButton }}>
        <EmptyState
          isMuted
          stampTone="danger"
          stampLabel={t('access.stamp')}
          title={t('welcome.deniedTitle')}
          message={t('welcome.deniedMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={{
        action,
        below: <Caption isCentered>{t('welcome.freeScanNote')}</Caption>,
      }}
    >
      <Column isFlexible>
        <Spacer />
        <Column gap="lg">
          <Illustration isFan stampLabel={t('common.kept')} />
          <Headline
            start={t('welcome.titleStart')}
            highlight={t('welcome.titleHighlight')}
            end={t('welcome.titleEnd')}
          />
          <FeatureList iconsByKey={FEATURE_ICONS} />
        </Column>
        <Spacer />
      </Column>
    </Screen>
  );
});
