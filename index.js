import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';

// App hides the splash screen once it knows its first route.
SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

function DeviceApp() {
  return <App services={services} />;
}

registerRootComponent(DeviceApp);
