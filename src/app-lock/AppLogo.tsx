import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The splash screen's image. Unlike the illustrations, it does not reveal the app's subject. */
export function AppLogo(): ReactNode {
  return (
    <View aria-hidden>
      <Image source={require('../../assets/icon/splash.png')} style={styles.logo} />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { width: 120, height: 120 },
});
