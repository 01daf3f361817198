import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

const keyedPlatforms: string[] = Constants.expoConfig?.extra?.googleMaps ?? [];
const inExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
/** Expo Go brings its own key on Android, and has no Google Maps on iOS. */
export const hasGoogle = inExpoGo ? Platform.OS === 'android' : keyedPlatforms.includes(Platform.OS);
