import { createAccount, listSiteItems } from '../localServer/apiSession.js';
import { EMERGENCY_NUMBERS } from '../sampleData/alerts.js';
import { createRouteWithCheckpoints } from '../sampleData/patrolBuilders.js';
import { drawPng, getFenceColor } from '../sampleData/photos.js';
import { TEST_PIN } from '../testLogins.js';

// Exceeds MIN_MEAN_SCAN_INTERVAL_MS, so that the patrol does not get the `too_fast` flag.
const SCAN_INTERVAL_MS = 11_000;

async function recordCheckIn({ app, recorder }) {
  await recorder.showElement("Today's bookings are on Home.", app.getCard('Hannah Lindqvist'));
  await recorder.showElement(
    'Search finds any other by name, booking code or plate.',
    app.getButton('Search')
  );
  await recorder.pressElement("Tap the visitor's booking.", app.getCard('Hannah Lindqvist'));
  await recorder.fillFields('Confirm or change where they are going.', { Destination: 'Level 7' });
  await recorder.showElement(
    'If they came by vehicle, add it for parking.',
    app.getButton('Add a vehicle')
  );
  await recorder.pressButton('Tap Check in.', 'Check in');
  await recorder.showElement(
    'They are on site. This works without signal too.',
    app.getButton('4 on site')
  );
}

async function recordWalkIn({ app, recorder }) {
  await recorder.pressButton('No booking? Tap Walk-in.', 'Walk-in');
  await recorder.fillFields('Enter a name, and a phone number or email.', {
    Name: 'Jonas Berg',
    Phone: '012 555 0188',
  });
  await recorder.fillFields('Add the host, purpose and destination.', {
    Host: 'Priya Nair',
    Purpose: 'Delivery',
    Destination: 'Lobby',
  });
  await recorder.pressButton('Tap Check in.', 'Check in');
  await recorder.pressElement('When they leave, open Visits.', app.getControl('tab', 'Visits'));
  await recorder.pressElement('Tap their name.', app.getCard('Jonas Berg'));
  await recorder.pressButton('Tap Check out.', 'Check out');
  await recorder.pressButton('Confirm. Any parking fee is shown here.', 'Check out');
  await recorder.showElement('The visit moves to Completed.');
}

async function recordPatrol({ app, recorder, staffedSite }) {
  const route = await createRouteWithCheckpoints(staffedSite);
  await recorder.pressButton('Tap Patrol.', 'Patrol');
  await recorder.pressElement('Choose your route.', app.getCard(route.name));
  await recorder.pressButton('Start the patrol. It needs no signal.', 'Start patrol');
  await recorder.pressButton('Each checkpoint shows when it is due. Tap Scan.', 'Scan');
  await recorder.showElement(
    'Point the camera at the label. Use the torch in the dark.',
    app.getButton('Turn torch on')
  );
  await app.scanQrCode(route.qrValues[0]);
  await recorder.showElement('The phone vibrates. Go on to the next checkpoint.');
  for (const qrValue of route.qrValues.slice(1)) {
    await app.page.waitForTimeout(SCAN_INTERVAL_MS);
    await app.scanQrCode(qrValue);
  }
  await recorder.pressButton('After the last one, tap End.', 'End');
  await recorder.showElement('The result shows whether you were on time.');
}

async function recordIncident({ app, recorder }) {
  await recorder.pressButton('Tap Incident.', 'Incident');
  await recorder.fillFields('Say where it is and what happened.', {
    Location: 'East fence',
    Description: 'Hole cut in the fence behind the loading dock',
  });
  const severityField = app.getControl('combobox', 'Severity');
  await severityField.selectOption('High');
  await recorder.showElement('Choose the category and how serious it is.', severityField);
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    recorder.pressButton('Add up to 5 photos, from the camera or library.', 'From library'),
  ]);
  await fileChooser.setFiles({
    name: 'fence.png',
    mimeType: 'image/png',
    buffer: drawPng(800, 600, getFenceColor),
  });
  await recorder.pressButton('Tap Report incident.', 'Report incident');
  await recorder.showElement('Without signal, it is sent as soon as you are back online.');
}

async function recordClockIn({ app, recorder }) {
  await recorder.pressButton('At the start of your shift, tap Clock in.', 'Clock in');
  await recorder.showElement(
    'Gatebook checks that you are at the site.',
    app.getText('Inside site zone')
  );
  await recorder.showElement('Outside the zone, it asks you for a reason.');
  await recorder.pressButton('Look at the camera and take a selfie.', 'Take selfie');
  await app.getButton('Retake').waitFor();
  await recorder.pressButton('Tap Clock in.', 'Clock in');
  await recorder.showElement(
    'You are on shift. Clock out the same way.',
    app.getButton('Clock out')
  );
}

async function recordSwitchUser({ app, recorder, staffedSite }) {
  const { site, guard, admin } = staffedSite;
  const secondGuard = await createAccount(admin, 'guard', [site.id]);
  await admin.patch(`/users/${secondGuard.id}`, { displayName: 'Bishnu Thapa' });
  await recorder.pressButton('Handing this device over? Tap your initials.', 'Account');
  await recorder.pressButton('Tap Switch user.', 'Switch user');
  await recorder.showElement('The first time, choose a PIN and enter it twice.');
  await app.enterPin(TEST_PIN);
  await app.enterPin(TEST_PIN);
  await recorder.pressButton(
    'Anyone new to this device signs in with a password.',
    'Sign in with a password'
  );
  await app.submitSignIn(secondGuard);
  await app.setPinAndLock(TEST_PIN);
  await recorder.pressElement(
    'After that, just tap your name.',
    app.getControl('radio', guard.displayName.split(' ')[0])
  );
  await recorder.showElement('Enter your PIN. This works without signal too.');
  await app.enterPin(TEST_PIN);
  await recorder.showElement(
    'What you record is now saved under your name.',
    app.getText(/^Good \w+, /)
  );
}

async function recordEmergency({ app, recorder, staffedSite }) {
  const { site, supervisor } = staffedSite;
  await supervisor.patch(`/sites/${site.id}`, { emergencyNumbers: EMERGENCY_NUMBERS });
  await app.page.reload();
  await recorder.pressButton('In an emergency, tap here.', 'Emergency');
  await recorder.showElement(
    "Call your site's emergency numbers from here.",
    app.getButton(`Call ${EMERGENCY_NUMBERS[0].name}`)
  );
  await recorder.showElement('To evacuate, start a roll call.', app.getButton('Roll call'));
  await recorder.showElement(
    'In danger? Hold for 2 seconds. This device stays silent.',
    app.getButton('Hold for SOS')
  );
  const safeButton = app.getButton('I am safe now');
  await app.holdButtonUntil('Hold for SOS', safeButton);
  await app.getText(/^Reached the server/).waitFor();
  await recorder.showElement('Your SOS is sent, with your location.');
  const [sos] = await listSiteItems(supervisor, '/alerts');
  await supervisor.post(`/alerts/${sos.id}/acknowledge`);
  await recorder.showElement('You see who is responding.', app.getText(/^Seen by /));
  await recorder.showElement('When it is over, tap I am safe now.', safeButton);
}

/** By the name of the file in server/tutorials/. Each starts on Home, signed in as a guard. */
export const TUTORIALS = {
  'check-in.mp4': recordCheckIn,
  'walk-in.mp4': recordWalkIn,
  'patrol.mp4': recordPatrol,
  'incident.mp4': recordIncident,
  'clock-in.mp4': recordClockIn,
  'switch-user.mp4': recordSwitchUser,
  'emergency.mp4': recordEmergency,
};
