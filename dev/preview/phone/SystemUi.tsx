import {useDeviceSettings} from '../device/deviceSettings';
import {ExternalApp} from './ExternalApp';
import {StatusBar} from './StatusBar';
import {useSystemDialog} from './systemDialog';

/** Everything that the operating system draws above the app. */
export function SystemUi({hasSystemBars}: {hasSystemBars: boolean}) {
  const externalUrl = useDeviceSettings(settings => settings.externalUrl);
  const dialog = useSystemDialog(state => state.dialog);

  return (
    <>
      {hasSystemBars && <StatusBar />}
      {dialog}
      {externalUrl && <ExternalApp url={externalUrl} />}
    </>
  );
}
