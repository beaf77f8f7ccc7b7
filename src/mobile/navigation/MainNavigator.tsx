import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AssessmentDetailScreen } from '../screens/assessments/AssessmentDetailScreen';
import { PhotoViewerScreen } from '../screens/assessments/PhotoViewerScreen';
import { RapidAssessmentScreen } from '../screens/assessments/RapidAssessmentScreen';
import { AssetDetailScreen } from '../screens/assets/AssetDetailScreen';
import { AssetFormScreen } from '../screens/assets/AssetFormScreen';
import { AssetListScreen } from '../screens/assets/AssetListScreen';
import { AreaPickerScreen } from '../screens/events/AreaPickerScreen';
import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import { EventFormScreen } from '../screens/events/EventFormScreen';
import { EventListScreen } from '../screens/events/EventListScreen';
import { AssetLocationScreen } from '../screens/map/AssetLocationScreen';
import { PinPickerScreen } from '../screens/map/PinPickerScreen';
import { FailedItemScreen } from '../screens/profile/FailedItemScreen';
import type { MainStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<MainStackParams>();

export function MainNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AssetList" component={AssetListScreen} />
      <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
      <Stack.Screen name="AssetLocation" component={AssetLocationScreen} />
      <Stack.Screen
        name="AssessmentDetail"
        component={AssessmentDetailScreen}
      />
      <Stack.Screen name="EventList" component={EventListScreen} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="FailedItem" component={FailedItemScreen} />
      <Stack.Screen name="PinPicker" component={PinPickerScreen} />
      <Stack.Screen name="AreaPicker" component={AreaPickerScreen} />

      {/* Not native modals: on iOS those would cover the bottom sheets and toasts. */}
      <Stack.Group
        screenOptions={{
          animation: 'slide_from_bottom',
          gestureEnabled: false,
        }}
      >
        <Stack.Screen name="AssetForm" component={AssetFormScreen} />
        <Stack.Screen name="EventForm" component={EventFormScreen} />
        <Stack.Screen
          name="RapidAssessment"
          component={RapidAssessmentScreen}
        />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
