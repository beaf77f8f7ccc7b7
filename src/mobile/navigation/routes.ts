import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {
  AreaCircle,
  Invitation,
  Position,
  Role,
  Task,
} from '@standfast/domain';
import type { AssessmentFilter } from '../database/assessment-filter';
import type { PhotoSummary } from '../database/photos';
import type { TaskNotePurpose } from '../database/task-drafts';
import type { TaskFilter } from '../database/task-filter';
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
  Tasks: undefined;
  Profile: undefined;
};

// A picker screen returns its result by setting the `picked…` parameter of the form beneath it.
export type MainStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AssetList: {
    criteria: AssetCriteria;
    title?: string;
    isNearestFirst?: boolean;
  };
  AssetAssignment: { eventId: string; criteria?: AssetCriteria };
  AssetImport: undefined;
  AssetPicker: { nextScreen: 'TaskForm' | 'ScheduleForm' };
  AssetDetail: { assetId: string };
  AssetLocation: { assetId: string; recordedPosition?: Position };
  AssetForm: { assetId?: string; pickedPosition?: Position };
  PinPicker: {
    returnTo: 'AssetForm' | 'RapidAssessment' | 'DetailedAssessment';
    initialPosition: Position | null;
    assetId?: string;
  };
  RapidAssessment: {
    assetId: string;
    eventId: string;
    pickedPosition?: Position;
  };
  DetailedAssessment: MainStackParams['RapidAssessment'];
  AssessmentList: { filter: AssessmentFilter };
  VoidAssessment: { assetId: string; assessmentId: string };
  Recommendations: undefined;
  Reassessment: undefined;
  AssessmentDetail: { assetId: string; assessmentId: string };
  PhotoViewer: { title: string; photos: PhotoSummary[]; initialIndex: number };
  EventList: undefined;
  EventDetail: { eventId: string };
  EventForm: { eventId?: string; pickedCircle?: AreaCircle };
  AreaPicker: { initialCircle: AreaCircle | null };
  TaskList: { filter: TaskFilter };
  /** `declinedTask` is shown to the lead who declined it, although it has left their replica. */
  TaskDetail: { taskId: string; declinedTask?: Task };
  BulkAllocation: undefined;
  TaskForm: { assetId: string; taskId?: string };
  TaskNote: { taskId: string; purpose: TaskNotePurpose };
  ContractorList: undefined;
  ContractorDetail: { contractorId: string };
  ContractorForm: { contractorId?: string };
  UserList: undefined;
  UserDetail: { userId: string };
  /** `role` and `contractorId` are a new user's initial values. */
  UserForm: { userId?: string; role?: Role; contractorId?: string };
  UserInvite: { invitation: Invitation };
  ScheduleList: undefined;
  ScheduleForm: { assetId: string; scheduleId?: string };
  Analysis: { eventId: string };
  LessonForm: { eventId: string; lessonId?: string };
  /** Without `eventId`, the selected event is exported. */
  Exports: { eventId?: string };
  Inbox: undefined;
  ProfileForm: undefined;
  PasswordForm: undefined;
  FailedItem: { itemId: string };
};

type StackParams = AccessStackParams & MainStackParams;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
