import type { NativeStackNavigationOptions } from 'expo-router';

export const stackOptions: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontSize: 17, fontWeight: '600' },
  headerBackButtonDisplayMode: 'minimal',
  // Each screen sets its title. Without this, the route's file name shows for the first frame.
  title: '',
};
