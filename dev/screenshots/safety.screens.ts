import { beginSosHold } from '../../test/support/browser';
import { expireSessionsWithin, sendSosAs } from '../simulator/accountActions';
import { test } from './fixtures';

test('contacts and sharing', async ({ phone }) => {
  await phone.openApp('lucia');
  await phone.pressButtons('contacts.title');
  await phone.captureScreen('safety-01-contacts');
  await phone.pressNamedButton('Martín');
  await phone.captureScreen('safety-02-contact');
  await phone.pressButtons('common.goBack', 'contacts.invite');
  await phone.fillField('invites.invitee', '11 2345-6789');
  await phone.captureScreen('safety-03-invite');
  await phone.pressButtons('invites.send');
  await phone.captureScreen('safety-04-invite-code');
  await phone.pressButtons('common.done', 'invites.haveCode');
  await phone.captureScreen('safety-05-enter-code');
  await phone.pressButtons('common.back', 'common.back');
  await phone.pressNamedButton('Sofía');
  await phone.captureScreen('safety-06-live-map');
  await phone.pressButtons('common.back', 'home.tracking');
  await phone.waitForMarker();
  await phone.captureScreen('safety-07-tracking-setup');
  await phone.pressButtons('tracking.start');
  await phone.captureScreen('safety-08-tracking');
  await phone.pressButtons('common.back', 'escort.title');
  await phone.captureScreen('safety-09-escort-setup');
  await phone.pressButtons('escort.start');
  await phone.captureScreen('safety-10-escort');
  await phone.pressButtons('escort.extend');
  await phone.captureScreen('safety-11-escort-extend');
  await phone.pressButtons('common.close', 'common.back');
  await phone.captureScreen('safety-12-home-sharing');
  await expireSessionsWithin(21);
  await phone.captureScreen('safety-13-escort-expired');
});

test('location denied', async ({ phone }) => {
  await phone.openApp('lucia', 'location');
  await phone.pressButtons('home.tracking');
  await phone.captureScreen('safety-14-tracking-denied');
  await phone.pressButtons('common.back', 'escort.title');
  await phone.captureScreen('safety-15-escort-denied');
});

test('SOS', async ({ phone, page }) => {
  await phone.openApp('lucia');
  await phone.waitForText('home.safety');
  await beginSosHold(page);
  await phone.captureScreen('safety-16-sos-hold');
  await phone.waitForText('sos.sentTitle');
  await page.mouse.up();
  await phone.captureScreen('safety-17-sos-sent');
  await phone.pressButtons('sos.safe', 'sos.cancel');
  await phone.captureScreen('safety-18-sos-cancelled');
  await phone.pressButtons('common.goHome');
  await sendSosAs('sofia@example.com');
  await phone.captureScreen('safety-19-incoming');
  await phone.pressButtons('incoming.onMyWay');
  await phone.captureScreen('safety-20-incoming-acknowledged');
  await phone.pressButtons('common.back');
  await page.context().setOffline(true);
  await beginSosHold(page);
  await phone.waitForText('sos.queuedMessage');
  await phone.captureScreen('safety-21-sos-queued');
});

test('without contacts', async ({ phone, page }) => {
  await phone.openApp('martin');
  await phone.pressNamedButton(/^(Acomp|Escort)/);
  await phone.captureScreen('safety-22-escort-empty');
  await sendSosAs('lucia@example.com');
  await phone.captureScreen('safety-23-incoming-without-position');
  await phone.pressButtons('common.back', 'common.back');
  await beginSosHold(page);
  await phone.waitForText('sos.failedTitle');
  await phone.captureScreen('safety-24-sos-failed');
});
