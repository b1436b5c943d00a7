import 'react-native-get-random-values';
import 'intl-pluralrules';
import './global.css';

import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {version} from './package.json';
import {App} from './src/app/App';
import {createAdapters} from './src/native/createAdapters';

const config = {
  apiUrl: process.env.DOORPATH_API_URL.replace(/\/+$/, ''),
  version,
};

const adapters = createAdapters({
  mapboxToken: process.env.DOORPATH_MAPBOX_TOKEN,
  googleWebClientId: process.env.DOORPATH_GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: process.env.DOORPATH_GOOGLE_IOS_CLIENT_ID,
});

function Root() {
  return <App adapters={adapters} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
