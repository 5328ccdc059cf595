import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useStores } from '@/store';
import { createResetAction } from '@/utils/createResetAction';
import { playSuccessHaptic } from '@/utils/haptics';
import { FailedScan } from './FailedScan';
import { RunningScan } from './RunningScan';

export const ScanProgress = observer(function ScanProgress({ navigation }) {
  const { scan } = useStores();
  const { state, failureReason } = scan.run;

  // Every way out, Android's back button included, cancels the scan.
  useEffect(
    () => navigation.addListener('beforeRemove', () => scan.cancel()),
    [navigation, scan],
  );

  useEffect(() => {
    if (state !== 'completed') return;
    playSuccessHaptic();
    navigation.dispatch(createResetAction(['Home', 'Results']));
  }, [state, navigation]);

  const openHome = () => navigation.dispatch(createResetAction(['Home']));
  return state === 'failed' ? (
    <FailedScan reason={failureReason} onClose={openHome} />
  ) : (
    <RunningScan onCancel={openHome} />
  );
});
