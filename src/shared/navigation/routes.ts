import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {SharedContent} from '../adapters/types';
import type {Schemas} from '../api/types';

/** An address as the previous screen knew it. Search results and stops fit. */
export type AddressReference = Pick<
  Schemas['SearchResult'],
  | 'buildingId'
  | 'directionsBuildingId'
  | 'formattedAddress'
  | 'lat'
  | 'lng'
  | 'unitNumber'
  | 'availability'
>;

export interface StopReference {
  listId: string;
  stopId: string;
}

export interface Share {
  id: string;
  content: SharedContent;
}

export type DrawerParams = {
  Home: undefined;
  StopLists: undefined;
  MyContributions: undefined;
  ReviewQueue: undefined;
  OrganizationSettings: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  SignIn: undefined;
  AccountLoading: undefined;
  NoAccess: undefined;
  OrganizationPicker: undefined;
  Drawer: NavigatorScreenParams<DrawerParams> | undefined;
  AddressDetail: {
    address: AddressReference;
    stop?: StopReference;
    doorId?: string | null;
    /** Shows "Continue to door". */
    isBackFromDrive?: boolean;
  };
  Guidance: {
    /** The building whose directions are shown. */
    buildingId: string;
    address: AddressReference;
    doorId: string;
    stop?: StopReference;
  };
  StopList: {listId: string};
  AddStops: {listId: string; mode?: 'search' | 'paste'};
  ShareIntake: {share: Share};
  ContributionEditor:
    | {
        /** "Add this building" or "Suggest edit". */
        address?: AddressReference;
        /** A rejected or failed submission to correct. */
        contributionId?: string;
        draftId?: string;
      }
    | undefined;
  ContributionDetail: {contributionId: string};
  Review: {contributionId: string};
  Members: undefined;
  InviteMembers: undefined;
  UnlockPolicy: undefined;
  Branding: undefined;
  DefaultCenter: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
