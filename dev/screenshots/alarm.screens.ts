import { COMMAND_TIMEOUT_MS } from '../../contracts/alarm';
import { COUNTRY_TIME_ZONES } from '../../contracts/countries';
import { expireAlarmCommands } from '../../functions/src/alarm/commands';
import { createAccount, createCaller } from '../seed/accounts';
import { DEMO_PANEL_ID, DEMO_PIN } from '../seed/demoValues';
import { sendPanelEvent } from '../simulator/operatorClient';
import { server, test } from './fixtures';

test('a site in use', async ({ phone, page }) => {
  await phone.openApp('lucia');
  await phone.pressNamedButton(/^Casa/);
  await phone.captureScreen('alarm-01-armed');
  await phone.pressButtons('alarm.actions.disarm');
  await phone.fillField('pin.label', '9999');
  await phone.pressButtons('alarm.actions.disarm');
  await phone.fillField('pin.label', '12');
  await phone.captureScreen('alarm-02-pin-incorrect');
  await phone.pressButtons('common.close', 'schedules.title');
  await phone.captureScreen('alarm-03-schedules');
  await phone.pressNamedButton(/^07:00/);
  await phone.captureScreen('alarm-04-schedule-editor');
  await phone.pressButtons('common.back', 'common.back', 'alarm.history');
  await phone.captureScreen('alarm-05-history');
  await phone.pressButtons('common.back', 'guests.title');
  await phone.captureScreen('alarm-06-guests');
  await phone.pressButtons('guests.invite');
  await phone.captureScreen('alarm-07-invite-guest');
  await phone.pressButtons('common.back', 'common.back');
  await sendPanelEvent(DEMO_PANEL_ID, 'alarm');
  await phone.captureScreen('alarm-08-triggered');
  await sendPanelEvent(DEMO_PANEL_ID, 'disarmed');
  await sendPanelEvent(DEMO_PANEL_ID, 'fault');
  await phone.captureScreen('alarm-09-fault');
  await sendPanelEvent(DEMO_PANEL_ID, 'disarmed');
  await phone.waitForText('alarm.states.disarmed');
  await page.context().setOffline(true);
  await phone.captureScreen('alarm-10-offline');
});

test('a new site whose panel does not answer', async ({ phone }) => {
  await createAccount(server, {
    id: 'ana',
    subscriptions: [{ kind: 'home', status: 'active', country: 'AR' }],
    sites: [
      {
        panelId: 'unresponsive',
        name: 'Local',
        timeZone: COUNTRY_TIME_ZONES.AR,
      },
    ],
  });
  await phone.openApp('ana');
  await phone.pressNamedButton(/^Local/);
  await phone.pressButtons('alarm.actions.arm');
  await phone.fillField('pin.label', DEMO_PIN);
  await phone.captureScreen('alarm-11-create-pin');
  await phone.pressButtons('common.continue');
  await phone.fillField('pin.label', DEMO_PIN);
  await phone.pressButtons('alarm.actions.arm');
  await phone.waitForText('alarm.states.pending');
  await phone.captureScreen('alarm-12-pending');
  await expireAlarmCommands(server, new Date(Date.now() + COMMAND_TIMEOUT_MS));
  await phone.captureScreen('alarm-13-timed-out');
  await phone.pressButtons('schedules.title');
  await phone.captureScreen('alarm-14-schedules-empty');
  await phone.pressButtons('common.back', 'alarm.history');
  await phone.captureScreen('alarm-15-history-empty');
  await phone.pressButtons('common.back', 'guests.title');
  await phone.captureScreen('alarm-16-guests-empty');
});

test('a guest', async ({ phone }) => {
  await phone.openApp('sofia');
  await phone.pressNamedButton(/^Casa/);
  await phone.captureScreen('alarm-17-guest');
  for (const guest of (await server.database.siteGuests.get()).docs) {
    await createCaller(server, 'lucia')('revokeGuest', { guestId: guest.id });
  }
  await phone.captureScreen('alarm-18-revoked');
});
