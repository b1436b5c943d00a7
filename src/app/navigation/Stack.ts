import {createNativeStackNavigator} from '@react-navigation/native-stack';

import type {RootStackParams} from '@/shared/navigation/routes';

export const Stack = createNativeStackNavigator<RootStackParams>();
