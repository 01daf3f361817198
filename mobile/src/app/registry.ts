import type { Role } from '@ambufleet/core/api/endpoint';
import type { MenuEntry, ScreenEntry } from '../navigation/routes';
import { alertsScreens } from '../screens/alerts/screens';
import { bookingFormScreens } from '../screens/bookingForm/screens';
import { bookingsScreens } from '../screens/bookings/screens';
import { cashScreens } from '../screens/cash/screens';
import { coordinatorScreens } from '../screens/coordinator/screens';
import { dashboardScreens } from '../screens/dashboard/screens';
import { demandHistoryScreens } from '../screens/demandHistory/screens';
import { driverScreens } from '../screens/driver/screens';
import { fleetScreens } from '../screens/fleet/screens';
import { gpsScreens } from '../screens/gps/screens';
import { hospitalsScreens } from '../screens/hospitals/screens';
import { invoicesScreens } from '../screens/invoices/screens';
import { listImportScreens } from '../screens/listImport/screens';
import { liveMapScreens } from '../screens/liveMap/screens';
import { mapsScreens } from '../screens/maps/screens';
import { planScreens } from '../screens/plan/screens';
import { pricesScreens } from '../screens/prices/screens';
import { privacyScreens } from '../screens/privacy/screens';
import { profileScreens } from '../screens/profile/screens';
import { reportsScreens } from '../screens/reports/screens';
import { rosterScreens } from '../screens/roster/screens';
import { settingsScreens } from '../screens/settings/screens';

const SCREENS = [
  alertsScreens,
  bookingFormScreens,
  bookingsScreens,
  cashScreens,
  coordinatorScreens,
  dashboardScreens,
  demandHistoryScreens,
  driverScreens,
  fleetScreens,
  pricesScreens,
  gpsScreens,
  hospitalsScreens,
  invoicesScreens,
  listImportScreens,
  liveMapScreens,
  mapsScreens,
  planScreens,
  privacyScreens,
  profileScreens,
  reportsScreens,
  rosterScreens,
  settingsScreens,
].flat();

export type MenuScreen = ScreenEntry & { menu: MenuEntry };

export interface RoleScreens {
  /** In the menu's order, home first. */
  menu: MenuScreen[];
  pushed: ScreenEntry[];
}

/** A screen that a role may not use does not exist for it: its URL leads home. */
export function screensFor(role: Role): RoleScreens {
  const allowed = SCREENS.filter(({ roles }) => roles.includes(role));
  return {
    menu: allowed
      .filter((screen): screen is MenuScreen => !!screen.menu)
      .sort((a, b) => a.menu.rank - b.menu.rank),
    pushed: allowed.filter((screen) => !screen.menu),
  };
}
