import {
  createParkedState,
  evaluateDisplacement,
  evaluateIgnition,
} from '../../../functions/src/telemetry/rules/parkedMode';
import { createFix, ORIGIN } from '../../support/routes';

/** Returns whether each message raises an alert. Parked mode is switched on at time 0. */
function getAlertFlags(messages) {
  let state = createParkedState(ORIGIN, 0);
  return messages.map(message => {
    const result =
      'ignition' in message
        ? evaluateIgnition(state, message.ignition, message.seconds * 1000)
        : evaluateDisplacement(state, message);
    state = result.state;
    return result.event !== null;
  });
}

function createIgnition(seconds, ignition) {
  return { seconds, ignition };
}

test('displacement alerts beyond 150 m', () => {
  expect(getAlertFlags([createFix(1, 149), createFix(2, 151)])).toEqual([
    false,
    true,
  ]);
});

test('a moving vehicle alerts again every 10 minutes', () => {
  expect(
    getAlertFlags([
      createFix(1, 200, 40),
      createFix(600, 5000, 40),
      createFix(601, 5010, 40),
    ]),
  ).toEqual([true, false, true]);
});

test('a vehicle that stays where it alerted does not alert again', () => {
  expect(getAlertFlags([createFix(1, 200), createFix(3600, 210)])).toEqual([
    true,
    false,
  ]);
});

test('ignition dated before the switch-on does not alert', () => {
  expect(
    getAlertFlags([createIgnition(-1, true), createIgnition(1, true)]),
  ).toEqual([false, true]);
});

test('an ignition that stays on alerts once', () => {
  expect(
    getAlertFlags([createIgnition(1, true), createIgnition(3600, true)]),
  ).toEqual([true, false]);
});

test('a later engine start alerts again', () => {
  expect(
    getAlertFlags([
      createIgnition(1, true),
      createIgnition(60, false),
      createIgnition(3600, true),
    ]),
  ).toEqual([true, false, true]);
});
