import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { SignedInRoutes } from '../navigation/routes';

export const useStackNavigation = useNavigation<NativeStackNavigationProp<SignedInRoutes>>;
