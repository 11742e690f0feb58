import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { createPermissionService } from '../../../src/native/permissions';
import { FakeStorage } from '../../fakes/FakeStorage';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
} = PERMISSIONS.ANDROID;
const { LOCATION_ALWAYS, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

/** A permission that is not in `statuses` is denied. */
function createService(platformName, version, statuses) {
  jest.replaceProperty(Platform, 'OS', platformName);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const getStatuses = async names =>
    Object.fromEntries(names.map(name => [name, statuses[name] ?? 'denied']));
  checkMultiple.mockImplementation(getStatuses);
  requestMultiple.mockImplementation(getStatuses);
  return createPermissionService(new FakeStorage());
}

test.each([
  ['android', 34, {}, 'undetermined'],
  ['android', 34, { [ACCESS_COARSE_LOCATION]: 'granted' }, 'foreground'],
  [
    'android',
    34,
    {
      [ACCESS_FINE_LOCATION]: 'granted',
      [ACCESS_BACKGROUND_LOCATION]: 'granted',
    },
    'always',
  ],
  ['android', 28, { [ACCESS_FINE_LOCATION]: 'granted' }, 'always'],
  ['ios', '18.0', { [LOCATION_WHEN_IN_USE]: 'blocked' }, 'denied'],
  ['ios', '18.0', { [LOCATION_WHEN_IN_USE]: 'granted' }, 'foreground'],
  [
    'ios',
    '18.0',
    { [LOCATION_WHEN_IN_USE]: 'granted', [LOCATION_ALWAYS]: 'granted' },
    'always',
  ],
])(
  'on %s %s with %j, location is %s',
  async (platformName, version, statuses, expected) => {
    const { location } = await createService(
      platformName,
      version,
      statuses,
    ).getStatuses();
    expect(location).toBe(expected);
  },
);

test('on Android, location is denied once a request has been refused', async () => {
  const service = createService('android', 34, {});
  await service.requestPermission('location');
  expect((await service.getStatuses()).location).toBe('denied');
});

test('on Android, background location is requested separately', async () => {
  const service = createService('android', 34, {});
  await service.requestPermission('location');
  await service.requestPermission('backgroundLocation');
  expect(requestMultiple.mock.calls).toEqual([
    [[ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]],
    [[ACCESS_BACKGROUND_LOCATION]],
  ]);
});
