import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootParams } from './types';

/** The root stack, from a tab or from anything inside a route. */
export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<RootParams>>();
