import {useEffect, useRef, useState, type JSX} from 'react';

import type {ControlState} from '../../server/protocol';
import {readLaunchOptions} from '../readLaunchOptions';
import {fetchServerState, setServerMode} from '../serverControl';
import {ActivitySection} from './ActivitySection';
import {DisplaySection, type Display} from './DisplaySection';
import {LocationSection} from './LocationSection';
import {NetworkSection} from './NetworkSection';
import {PermissionsSection} from './PermissionsSection';
import {PhoneOverlays} from './PhoneOverlays';
import {SystemSection} from './SystemSection';
import {usePhone} from './usePhone';

const {serverUrl} = readLaunchOptions();
const SAMPLE_NOTE =
  'Sample data: the text and pictures are model-written, not Wikipedia’s.';

export function PreviewPage(): JSX.Element {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const phone = usePhone(frameRef);
  const [server, setServer] = useState<ControlState | null>(null);
  const [display, setDisplay] = useState<Display>({
    size: 'regular',
    isDark: matchMedia('(prefers-color-scheme: dark)').matches,
  });
  const colorScheme = display.isDark ? 'dark' : 'light';
  useEffect(() => {
    void fetchServerState(serverUrl).then(setServer);
  }, []);

  async function restartApp(): Promise<void> {
    await phone?.stopApp();
    frameRef.current?.contentWindow?.location.reload();
  }

  async function erasePhone(): Promise<void> {
    await phone?.eraseData();
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <main>
      <div className={`phone ${display.size}`} style={{colorScheme}}>
        <iframe
          ref={frameRef}
          title="Wayside"
          data-color-scheme={colorScheme}
          src={`app.html${location.search}`}
        />
        {phone ? (
          <PhoneOverlays fake={phone.fake} />
        ) : (
          <p className="starting" role="status">
            Starting Wayside…
          </p>
        )}
      </div>
      <aside aria-label="Phone controls">
        <header>
          <h1>Wayside preview</h1>
          <p className="note">
            {server?.dataset.isSample
              ? SAMPLE_NOTE
              : `Dataset: ${server?.dataset.name ?? '…'}`}
          </p>
        </header>
        {phone && server && (
          <div className="cards">
            <NetworkSection
              device={phone.fake.device}
              serverMode={server.mode}
              onServerModeChange={mode =>
                setServerMode(serverUrl, mode).then(setServer)
              }
            />
            <LocationSection
              phone={phone}
              startPosition={server.dataset.startPosition}
            />
            <PermissionsSection device={phone.fake.device} />
            <DisplaySection
              device={phone.fake.device}
              display={display}
              onDisplayChange={setDisplay}
              onRestart={restartApp}
              onReset={erasePhone}
            />
            <SystemSection phone={phone} onRestart={restartApp} />
            <ActivitySection records={phone.fake.records} />
          </div>
        )}
      </aside>
    </main>
  );
}
