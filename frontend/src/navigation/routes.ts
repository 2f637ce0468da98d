import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignedInRoutes = {
  Home: { tab?: 'tasks' | 'shared' } | undefined;
  Search: undefined;
  TaskDetail: { taskId: string; seriesId: string };
  Space: { spaceId: string };
  AssignTask: { spaceId?: string; sourceTaskId?: string };
  Settings: undefined;
  AgentAccess: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export type SignedOutRoutes = {
  SignIn: undefined;
};

export type ScreenProps<Name extends keyof SignedInRoutes> = NativeStackScreenProps<
  SignedInRoutes,
  Name
>;
