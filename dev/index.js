import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { observer } from 'mobx-react-lite';
import { App } from '@/App';
import { DevDevice } from './DevDevice';
import { DialogHost } from './DialogHost';
import { Panel } from './Panel';
import './styles.css';

const device = new DevDevice();
// For the browser console and the end-to-end tests.
window.device = device;

// The native projects embed these fonts.
loadFonts({
  'Archivo-Bold': require('../assets/fonts/Archivo-Bold.ttf'),
  'Archivo-Regular': require('../assets/fonts/Archivo-Regular.ttf'),
  'Bitter-Black': require('../assets/fonts/Bitter-Black.ttf'),
}).then(() => device.start());

const DevRoot = observer(function DevRoot() {
  return (
    <div className="workbench">
      <main className="phone">
        {device.services && (
          <App key={device.launchCount} services={device.services} />
        )}
        <DialogHost dialog={device.dialog} />
      </main>
      {device.services && <Panel device={device} />}
    </div>
  );
});

registerRootComponent(DevRoot);
