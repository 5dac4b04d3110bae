import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AftercareRoutes } from './aftercareScreens';
import type { AppointmentFileRoutes } from './appointmentFileScreens';
import type { AppointmentRoutes } from './appointmentScreens';
import type { BackupRoutes } from './backupScreens';
import type { ClientRoutes } from './clientScreens';
import type { GalleryRoutes } from './galleryScreens';
import type { IdeaRoutes } from './ideaScreens';
import type { SettingsRoutes } from './settingsScreens';
import type { StudioRoutes } from './studioScreens';

export type TabParamList = {
  Appointments: undefined;
  Clients: undefined;
  Ideas: undefined;
  Aftercare: undefined;
  Gallery: undefined;
  Settings: undefined;
};

type HomeRoutes = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
};

/** Routes take ids, not entities. */
export type RootStackParamList = HomeRoutes &
  AftercareRoutes &
  AppointmentFileRoutes &
  AppointmentRoutes &
  BackupRoutes &
  ClientRoutes &
  GalleryRoutes &
  IdeaRoutes &
  SettingsRoutes &
  StudioRoutes;

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
