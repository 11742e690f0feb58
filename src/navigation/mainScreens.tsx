import { AlarmHistoryScreen } from '../features/alarm/screens/AlarmHistoryScreen';
import { AlarmSchedulesScreen } from '../features/alarm/screens/AlarmSchedulesScreen';
import { AlarmSiteScreen } from '../features/alarm/screens/AlarmSiteScreen';
import { GuestsScreen } from '../features/alarm/screens/GuestsScreen';
import { InviteGuestScreen } from '../features/alarm/screens/InviteGuestScreen';
import { ScheduleEditorScreen } from '../features/alarm/screens/ScheduleEditorScreen';
import { ContactsScreen } from '../features/contacts/screens/ContactsScreen';
import { EnterInviteCodeScreen } from '../features/contacts/screens/EnterInviteCodeScreen';
import { InviteContactScreen } from '../features/contacts/screens/InviteContactScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { MaintenanceEditorScreen } from '../features/maintenance/screens/MaintenanceEditorScreen';
import { MaintenanceScreen } from '../features/maintenance/screens/MaintenanceScreen';
import { NotificationsScreen } from '../features/notifications/screens/NotificationsScreen';
import { DeleteAccountScreen } from '../features/settings/screens/DeleteAccountScreen';
import { EditProfileScreen } from '../features/settings/screens/EditProfileScreen';
import { NotificationSettingsScreen } from '../features/settings/screens/NotificationSettingsScreen';
import { PrivacyScreen } from '../features/settings/screens/PrivacyScreen';
import { ServicesScreen } from '../features/settings/screens/ServicesScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { SupportScreen } from '../features/settings/screens/SupportScreen';
import { EscortScreen } from '../features/sharing/screens/EscortScreen';
import { LiveMapScreen } from '../features/sharing/screens/LiveMapScreen';
import { TrackingScreen } from '../features/sharing/screens/TrackingScreen';
import { IncomingAlertScreen } from '../features/sos/screens/IncomingAlertScreen';
import { SosScreen } from '../features/sos/screens/SosScreen';
import { TripDetailScreen } from '../features/trips/screens/TripDetailScreen';
import { TripHistoryScreen } from '../features/trips/screens/TripHistoryScreen';
import { AddVehicleScreen } from '../features/vehicles/screens/AddVehicleScreen';
import { EditVehicleScreen } from '../features/vehicles/screens/EditVehicleScreen';
import { SpeedLimitScreen } from '../features/vehicles/screens/SpeedLimitScreen';
import { VehicleListScreen } from '../features/vehicles/screens/VehicleListScreen';
import { VehicleMapScreen } from '../features/vehicles/screens/VehicleMapScreen';
import { ZoneEditorScreen } from '../features/zones/screens/ZoneEditorScreen';
import { ZonesScreen } from '../features/zones/screens/ZonesScreen';
import { Stack } from './stack';

/** Home is first, so it is the initial route. */
export const MAIN_SCREENS = (
  <>
    <Stack.Screen name="Home" component={HomeScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="VehicleList" component={VehicleListScreen} />
    <Stack.Screen name="AddVehicle" component={AddVehicleScreen} />
    <Stack.Screen name="EditVehicle" component={EditVehicleScreen} />
    <Stack.Screen name="VehicleMap" component={VehicleMapScreen} />
    <Stack.Screen name="SpeedLimit" component={SpeedLimitScreen} />
    <Stack.Screen name="Zones" component={ZonesScreen} />
    <Stack.Screen name="ZoneEditor" component={ZoneEditorScreen} />
    <Stack.Screen name="TripHistory" component={TripHistoryScreen} />
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
    <Stack.Screen name="Maintenance" component={MaintenanceScreen} />
    <Stack.Screen
      name="MaintenanceEditor"
      component={MaintenanceEditorScreen}
    />
    <Stack.Screen name="AlarmSite" component={AlarmSiteScreen} />
    <Stack.Screen name="AlarmSchedules" component={AlarmSchedulesScreen} />
    <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
    <Stack.Screen name="AlarmHistory" component={AlarmHistoryScreen} />
    <Stack.Screen name="Guests" component={GuestsScreen} />
    <Stack.Screen name="InviteGuest" component={InviteGuestScreen} />
    <Stack.Screen name="Contacts" component={ContactsScreen} />
    <Stack.Screen name="InviteContact" component={InviteContactScreen} />
    <Stack.Screen name="EnterInviteCode" component={EnterInviteCodeScreen} />
    <Stack.Screen name="Tracking" component={TrackingScreen} />
    <Stack.Screen name="Escort" component={EscortScreen} />
    <Stack.Screen name="LiveMap" component={LiveMapScreen} />
    <Stack.Screen name="Sos" component={SosScreen} />
    <Stack.Screen name="IncomingAlert" component={IncomingAlertScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
    <Stack.Screen name="Services" component={ServicesScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
