import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParams } from '@/lib/navigation/routes';
import { colors } from '@/lib/theme';

export const Stack = createNativeStackNavigator<RootStackParams>();

export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.screen },
};
