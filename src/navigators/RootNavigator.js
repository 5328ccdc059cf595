import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import * as screens from '@/screens';
import { useStores } from '@/store';
import { useTheme } from '@/theme';
import { createResetAction } from '@/utils/createResetAction';
import { DoubleTapGuard } from './DoubleTapGuard';
import { styles } from './styles';

const Stack = createStackNavigator();

// A stray swipe must not cancel a scan, and the viewer pans sideways itself.
const NO_BACK_SWIPE = { gestureEnabled: false };

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
}

export const RootNavigator = observer(function RootNavigator() {
  const { permission, deletion } = useStores();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const motionOptions = useReducedMotion() ? { animation: 'none' } : {};

  // An outcome can arrive on any screen: at launch, or when access returns.
  const { outcome } = deletion;
  useEffect(() => {
    if (isReady && outcome) {
      navigationRef.dispatch(createResetAction(['Home', 'Results', 'Outcome']));
    }
  }, [isReady, outcome, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={
          permission.status === 'undetermined' ? 'Welcome' : 'Home'
        }
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...motionOptions,
        }}
      >
        <Stack.Screen name="Welcome" component={screens.Welcome} />
        <Stack.Screen name="Home" component={screens.Home} />
        <Stack.Screen name="ScanOptions" component={screens.ScanOptions} />
        <Stack.Screen
          name="DatePicker"
          component={screens.DatePicker}
          options={{ presentation: 'transparentModal' }}
        />
        <Stack.Screen
          name="ScanProgress"
          component={screens.ScanProgress}
          options={NO_BACK_SWIPE}
        />
        <Stack.Screen name="Results" component={screens.Results} />
        <Stack.Screen name="SkippedFiles" component={screens.SkippedFiles} />
        <Stack.Screen name="GroupDetail" component={screens.GroupDetail} />
        <Stack.Screen
          name="Viewer"
          component={screens.Viewer}
          options={NO_BACK_SWIPE}
        />
        <Stack.Screen
          name="Review"
          component={screens.Review}
          options={deletion.isBusy ? NO_BACK_SWIPE : {}}
        />
        <Stack.Screen name="Outcome" component={screens.Outcome} />
        <Stack.Screen name="Upgrade" component={screens.Upgrade} />
        <Stack.Screen name="Reports" component={screens.Reports} />
        <Stack.Screen name="Settings" component={screens.Settings} />
        <Stack.Screen name="Privacy" component={screens.Privacy} />
      </Stack.Navigator>
      <DoubleTapGuard navigationRef={navigationRef} />
    </NavigationContainer>
  );
});
