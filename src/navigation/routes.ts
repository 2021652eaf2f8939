import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteName =
  | 'Setup'
  | 'Kiosk'
  | 'AdminPin'
  | 'RecoverPin'
  | 'Settings'
  | 'ServerSettings'
  | 'KioskOptions'
  | 'ChangePin'
  | 'RecognitionThreshold'
  | 'LivenessThreshold'
  | 'ConnectionTest'
  | 'DeviceCheck'
  | 'EventLog'
  | 'ReportQueue'
  | 'SystemLog';

export type RouteParams = Record<RouteName, undefined>;
export type ScreenProps = NativeStackScreenProps<RouteParams>;
