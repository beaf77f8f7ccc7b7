import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AcceptInviteScreen } from '../screens/access/AcceptInviteScreen';
import { PasswordHelpScreen } from '../screens/access/PasswordHelpScreen';
import { SignInScreen } from '../screens/access/SignInScreen';
import type { AccessStackParams } from './routes';

const Stack = createNativeStackNavigator<AccessStackParams>();

export function AccessNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen
        name="AcceptInvite"
        component={AcceptInviteScreen}
        getId={({ params }) => params?.token}
      />
      <Stack.Screen name="PasswordHelp" component={PasswordHelpScreen} />
    </Stack.Navigator>
  );
}
