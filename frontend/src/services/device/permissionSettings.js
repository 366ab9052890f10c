import { Linking } from 'react-native';

export const openPermissionSettings = () => Linking.openSettings();
