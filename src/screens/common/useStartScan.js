import { useNavigation } from '@react-navigation/native';
import { useStores } from '@/store';

/** "Start scan": leads to whichever step is still missing. */
export function useStartScan() {
  const navigation = useNavigation();
  const { permission, purchase, scan } = useStores();
  return () => {
    if (!permission.isGranted) {
      navigation.navigate('Welcome');
    } else if (purchase.isPremium) {
      navigation.navigate('ScanOptions');
    } else if (!scan.isAllowed) {
      navigation.navigate('Upgrade', { destination: 'ScanOptions' });
    } else {
      scan.start();
      navigation.navigate('ScanProgress');
    }
  };
}
