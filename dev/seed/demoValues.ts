import { offsetOnGrid } from '../streetGrid';

export const DEMO_HOME = offsetOnGrid({ lat: -34.5885, lng: -58.4305 }, [0, 0]);
export const DEMO_SANTIAGO = offsetOnGrid(
  { lat: -33.4372, lng: -70.6342 },
  [0, 0],
);

export const DEMO_DEVICE_IDS = {
  parked: '1001',
  driving: '1002',
  offline: '1003',
  chilean: '2001',
};
export const DEMO_PANEL_ID = 'demo-panel';
export const DEMO_PIN = '1234';

export const DEMO_ACCOUNTS = {
  lucia: {
    id: 'lucia',
    displayName: 'Lucía Ferrari',
    phone: '+5491100000001',
    description: 'Argentina, premium: three vehicles, an alarm and contacts',
  },
  sofia: {
    id: 'sofia',
    displayName: 'Sofía Ruiz',
    phone: '+5491100000002',
    description: "Lucía's contact and alarm guest",
  },
  martin: {
    id: 'martin',
    displayName: 'Martín Soto',
    phone: '+56900000003',
    description: 'Chile, basic: one vehicle',
  },
};
