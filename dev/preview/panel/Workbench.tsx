import {useRef, useState} from 'react';

import {createLaunchUrl, type LaunchOptions} from '../device/launchOptions';
import type {PreviewDevice} from '../device/types';
import {DeviceControls} from './DeviceControls';
import {MailInbox} from './MailInbox';
import {ShareControls} from './ShareControls';
import {TestLogins} from './TestLogins';

export function Workbench() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<PreviewDevice>();
  const launchApp = (options?: LaunchOptions) =>
    frameRef.current!.contentWindow!.location.replace(createLaunchUrl(options));

  return (
    <>
      <div className="phone">
        {/* In a frame, the app measures the phone and not the desktop window. */}
        <iframe
          ref={frameRef}
          title="Doorpath"
          src={createLaunchUrl()}
          onLoad={() =>
            setDevice(frameRef.current!.contentWindow!.previewDevice)
          }
        />
      </div>
      <aside>
        <header>
          <h1>Doorpath preview</h1>
          <p>The phone app in a browser, with stand-ins for the device.</p>
        </header>
        {device && (
          <div className="cards">
            <MailInbox />
            <TestLogins
              onSignIn={({token}) => launchApp({sessionToken: token})}
            />
            <DeviceControls device={device} restartApp={() => launchApp()} />
            <ShareControls device={device} />
          </div>
        )}
      </aside>
    </>
  );
}
