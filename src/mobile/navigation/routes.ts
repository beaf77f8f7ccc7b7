import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AreaCircle, Position } from '@standfast/domain';
import type { PhotoSummary } from '../database/photos';
import type { AssetCriteria } from '../hooks/assets';

export type AccessStackParams = {
  SignIn: undefined;
  AcceptInvite: { token?: string } | undefined;
  PasswordHelp: undefined;
};

export type TabParams = {
  Home: undefined;
  Map: undefined;
  Assets: undefined;
  Profile: undefined;
};

// A picker screen returns its result by setting the `picked…` parameter of the form beneath it.
export type MainStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AssetList: { criteria: AssetCriteria };
  AssetDetail: { assetId: string };
  AssetLocation: { assetId: string; recordedPosition?: Position };
  AssetForm: { assetId?: string; pickedPosition?: Position };
  PinPicker: {
    returnTo: 'AssetForm' | 'RapidAssessment';
    initialPosition: Position | null;
    assetId?: string;
  };
  RapidAssessment: {
    assetId: string;
    eventId: string;
    pickedPosition?: Position;
  };
  AssessmentDetail: { assetId: string; assessmentId: string };
  PhotoViewer: { title: string; photos: PhotoSummary[]; initialIndex: number };
  EventList: undefined;
  EventDetail: { eventId: string };
  EventForm: { eventId?: string; pickedCircle?: AreaCircle };
  AreaPicker: { initialCircle: AreaCircle | null };
  FailedItem: { itemId: string };
};

type StackParams = AccessStackParams & MainStackParams;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
