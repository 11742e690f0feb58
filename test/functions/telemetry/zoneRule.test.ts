import { evaluateZones } from '../../../functions/src/telemetry/rules/zones';
import { createFix, createZone } from '../../support/routes';

/** Returns the event type that each fix raises, or null. */
function getEventTypes(
  fixes,
  { zone = createZone(), startsInside = true } = {},
) {
  let state = {
    insideZoneIds: startsInside ? [zone.id] : [],
    recentTransitions: [],
  };
  return fixes.map(fix => {
    const result = evaluateZones(state, [zone], fix);
    state = result.state;
    return result.events[0]?.type ?? null;
  });
}

test('an exit needs 30 m beyond the radius', () => {
  expect(getEventTypes([createFix(0, 129), createFix(1, 131)])).toEqual([
    null,
    'zone_exit',
  ]);
});

test('an entry needs the radius itself', () => {
  expect(
    getEventTypes([createFix(0, 101), createFix(1, 99)], {
      startsInside: false,
    }),
  ).toEqual([null, 'zone_enter']);
});

test('drift around the boundary raises no event', () => {
  const fixes = [95, 104, 97, 106].map((distanceM, index) =>
    createFix(index * 120, distanceM),
  );
  expect(getEventTypes(fixes)).toEqual([null, null, null, null]);
});

test('a zone cannot change again for 60 seconds', () => {
  expect(
    getEventTypes([createFix(0, 500), createFix(59, 0), createFix(60, 0)]),
  ).toEqual(['zone_exit', null, 'zone_enter']);
});

test('a transition that is switched off still changes the state', () => {
  expect(
    getEventTypes([createFix(0, 500), createFix(60, 0)], {
      zone: createZone({ onExit: false }),
    }),
  ).toEqual([null, 'zone_enter']);
});
