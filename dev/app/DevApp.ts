import type { ComponentType } from 'react';
import { Platform } from 'react-native';

// Merely loading react-native-maps blanks a web page, so each side loads only its own root.
export const DevApp: ComponentType =
  Platform.OS === 'web' ? require('./BrowserApp').BrowserApp : require('./PhoneApp').PhoneApp;
