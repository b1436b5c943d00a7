// Offline mode replaces the network globals before any library captures them.
import '../device/offlineMode';
import '../../../global.css';
import '../fonts.css';
import './phone.css';

import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';

import {App} from '@/app/App';

import {version} from '../../../package.json';
import {previewAdapters} from '../adapters/previewAdapters';
import {apiUrl} from '../devApi';
import {applyLaunchOptions} from '../device/applyLaunchOptions';
import {previewDevice} from '../device/previewDevice';
import {SystemUi} from './SystemUi';

// BottomSheetTextInput calls this function, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

const hasSystemBars = new URLSearchParams(location.search).has('system-bars');
document.documentElement.classList.toggle('has-system-bars', hasSystemBars);

window.previewDevice = previewDevice;
applyLaunchOptions();

createRoot(document.getElementById('system')!).render(
  <SystemUi hasSystemBars={hasSystemBars} />,
);
createRoot(document.getElementById('app')!).render(
  <App adapters={previewAdapters} config={{apiUrl, version}} />,
);
