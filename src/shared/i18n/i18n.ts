import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import addressDetail from './en/addressDetail.json';
import building from './en/building.json';
import common from './en/common.json';
import contribution from './en/contribution.json';
import contributionEditor from './en/contributionEditor.json';
import guidance from './en/guidance.json';
import home from './en/home.json';
import myContributions from './en/myContributions.json';
import organizationSettings from './en/organizationSettings.json';
import photo from './en/photo.json';
import reviewQueue from './en/reviewQueue.json';
import settings from './en/settings.json';
import shareIntake from './en/shareIntake.json';
import signIn from './en/signIn.json';
import stopLists from './en/stopLists.json';
import sync from './en/sync.json';

const en = {
  addressDetail,
  building,
  common,
  contribution,
  contributionEditor,
  guidance,
  home,
  myContributions,
  organizationSettings,
  photo,
  reviewQueue,
  settings,
  shareIntake,
  signIn,
  stopLists,
  sync,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en},
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: {escapeValue: false},
});
