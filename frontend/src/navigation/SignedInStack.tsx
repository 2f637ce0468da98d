import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '../screens/About/AboutScreen';
import { AgentAccessScreen } from '../screens/AgentAccess/AgentAccessScreen';
import { AssignTaskScreen } from '../screens/AssignTask/AssignTaskScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SpaceScreen } from '../screens/Space/SpaceScreen';
import { TaskDetailScreen } from '../screens/TaskDetail/TaskDetailScreen';
import type { SignedInRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedInRoutes>();

export function SignedInStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="Space" component={SpaceScreen} />
      <Stack.Screen name="AssignTask" component={AssignTaskScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="AgentAccess" component={AgentAccessScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
