import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { defineWeekInfo } from './browser/defineWeekInfo';
import { DevApp } from './DevApp';

if (Platform.OS === 'web') {
  defineWeekInfo();
}

registerRootComponent(DevApp);
