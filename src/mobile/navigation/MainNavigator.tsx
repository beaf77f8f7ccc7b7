import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AnalysisScreen } from '../screens/analysis/AnalysisScreen';
import { AssessmentDetailScreen } from '../screens/assessments/AssessmentDetailScreen';
import { AssessmentListScreen } from '../screens/assessments/AssessmentListScreen';
import { DetailedAssessmentScreen } from '../screens/assessments/DetailedAssessmentScreen';
import { RapidAssessmentScreen } from '../screens/assessments/RapidAssessmentScreen';
import { RecommendationsScreen } from '../screens/assessments/RecommendationsScreen';
import { VoidAssessmentScreen } from '../screens/assessments/VoidAssessmentScreen';
import { AssetImportScreen } from '../screens/asset-import/AssetImportScreen';
import { AssetDetailScreen } from '../screens/assets/AssetDetailScreen';
import { AssetFormScreen } from '../screens/assets/AssetFormScreen';
import {
  AssetListScreen,
  AssetPickerScreen,
} from '../screens/assets/AssetListScreen';
import { AssetAssignmentScreen } from '../screens/assignments/AssetAssignmentScreen';
import { ReassessmentScreen } from '../screens/assignments/ReassessmentScreen';
import { AreaPickerScreen } from '../screens/events/AreaPickerScreen';
import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import { EventFormScreen } from '../screens/events/EventFormScreen';
import { EventListScreen } from '../screens/events/EventListScreen';
import { ExportsScreen } from '../screens/exports/ExportsScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { LessonFormScreen } from '../screens/lessons/LessonFormScreen';
import { ScheduleFormScreen } from '../screens/maintenance/ScheduleFormScreen';
import { ScheduleListScreen } from '../screens/maintenance/ScheduleListScreen';
import { AssetLocationScreen } from '../screens/map/AssetLocationScreen';
import { PinPickerScreen } from '../screens/map/PinPickerScreen';
import { ContractorDetailScreen } from '../screens/people/ContractorDetailScreen';
import { ContractorFormScreen } from '../screens/people/ContractorFormScreen';
import { ContractorListScreen } from '../screens/people/ContractorListScreen';
import { UserDetailScreen } from '../screens/people/UserDetailScreen';
import { UserFormScreen } from '../screens/people/UserFormScreen';
import { UserInviteScreen } from '../screens/people/UserInviteScreen';
import { UserListScreen } from '../screens/people/UserListScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { FailedItemScreen } from '../screens/profile/FailedItemScreen';
import { PasswordFormScreen } from '../screens/profile/PasswordFormScreen';
import { ProfileFormScreen } from '../screens/profile/ProfileFormScreen';
import { BulkAllocationScreen } from '../screens/tasks/BulkAllocationScreen';
import { TaskDetailScreen } from '../screens/tasks/TaskDetailScreen';
import { TaskFormScreen } from '../screens/tasks/TaskFormScreen';
import { TaskListScreen } from '../screens/tasks/TaskListScreen';
import { TaskNoteScreen } from '../screens/tasks/TaskNoteScreen';
import type { MainStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<MainStackParams>();

export function MainNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Analysis" component={AnalysisScreen} />
      <Stack.Screen name="AreaPicker" component={AreaPickerScreen} />
      <Stack.Screen
        name="AssessmentDetail"
        component={AssessmentDetailScreen}
      />
      <Stack.Screen name="AssessmentList" component={AssessmentListScreen} />
      <Stack.Screen name="AssetAssignment" component={AssetAssignmentScreen} />
      <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
      <Stack.Screen name="AssetList" component={AssetListScreen} />
      <Stack.Screen name="AssetLocation" component={AssetLocationScreen} />
      <Stack.Screen name="AssetPicker" component={AssetPickerScreen} />
      <Stack.Screen name="BulkAllocation" component={BulkAllocationScreen} />
      <Stack.Screen
        name="ContractorDetail"
        component={ContractorDetailScreen}
      />
      <Stack.Screen name="ContractorList" component={ContractorListScreen} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="EventList" component={EventListScreen} />
      <Stack.Screen name="Exports" component={ExportsScreen} />
      <Stack.Screen name="FailedItem" component={FailedItemScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="PinPicker" component={PinPickerScreen} />
      <Stack.Screen name="Reassessment" component={ReassessmentScreen} />
      <Stack.Screen name="Recommendations" component={RecommendationsScreen} />
      <Stack.Screen name="ScheduleList" component={ScheduleListScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="TaskList" component={TaskListScreen} />
      <Stack.Screen name="UserDetail" component={UserDetailScreen} />
      <Stack.Screen name="UserInvite" component={UserInviteScreen} />
      <Stack.Screen name="UserList" component={UserListScreen} />

      {/* Not native modals: on iOS those would cover the bottom sheets and toasts. */}
      <Stack.Group
        screenOptions={{
          animation: 'slide_from_bottom',
          gestureEnabled: false,
        }}
      >
        <Stack.Screen name="AssetForm" component={AssetFormScreen} />
        <Stack.Screen name="AssetImport" component={AssetImportScreen} />
        <Stack.Screen name="ContractorForm" component={ContractorFormScreen} />
        <Stack.Screen
          name="DetailedAssessment"
          component={DetailedAssessmentScreen}
        />
        <Stack.Screen name="EventForm" component={EventFormScreen} />
        <Stack.Screen name="LessonForm" component={LessonFormScreen} />
        <Stack.Screen name="PasswordForm" component={PasswordFormScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
        <Stack.Screen
          name="RapidAssessment"
          component={RapidAssessmentScreen}
        />
        <Stack.Screen name="ScheduleForm" component={ScheduleFormScreen} />
        <Stack.Screen name="TaskForm" component={TaskFormScreen} />
        <Stack.Screen name="TaskNote" component={TaskNoteScreen} />
        <Stack.Screen name="UserForm" component={UserFormScreen} />
        <Stack.Screen name="VoidAssessment" component={VoidAssessmentScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
