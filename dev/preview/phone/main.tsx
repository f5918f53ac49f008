import './followFrameColorScheme';
import './accessibilityEvents';
import './keyboardMetrics';

import {createRoot} from 'react-dom/client';

import App from '../../../App';
import {BRIDGE_CHANGE_EVENT} from '../bridge';
import {readLaunchOptions} from '../readLaunchOptions';
import {startPhone} from './startPhone';
import {StatusBar} from './StatusBar';

function notifyPanel(): void {
  window.frameElement?.dispatchEvent(new Event(BRIDGE_CHANGE_EVENT));
}

async function launchApp(): Promise<void> {
  const [bridge] = await Promise.all([
    startPhone(readLaunchOptions()),
    document.fonts.load('16px Ionicons'),
  ]);
  const {fake, clock} = bridge;
  window.wayside = bridge;
  fake.device.subscribe(notifyPanel);
  fake.subscribeToRecords(notifyPanel);
  fake.disk.tables.deliveredNotifications.changes.subscribe(notifyPanel);
  notifyPanel();

  createRoot(document.getElementById('system-bars')!).render(
    <StatusBar device={fake.device} clock={clock} />,
  );
  createRoot(document.getElementById('root')!).render(
    <App services={fake.services} />,
  );
}

void launchApp();
