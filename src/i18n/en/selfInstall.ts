import type { en } from '.';
import type { PartialTranslation } from '../translation';

const addTracker = 'Add tracker';
const trackerTest = 'Tracker test';
const noTracker = 'Add your tracker first';
const noLocationHint = 'You can finish without it';

/** Replaces the technician's terms for someone who has never seen a tracker. */
export const selfInstall = {
  common: {
    notFound: { message: 'Your supplier may have removed it. Go back to continue.' },
    status: { open: 'To do', synced: 'Sent', sync_error: 'Not sent' },
    tabs: { WorkOrders: 'Vehicles' },
  },
  completion: {
    title: 'Finish installation',
    fixBlockers: 'Tap each item with a cross to sort it out',
    device: {
      missing: 'No tracker added',
      missingHint: 'Scan the label on the tracker or its box',
    },
    diagnostics: {
      passed: 'Your tracker works',
      running: 'Testing the tracker again',
      offline: 'The test needs an internet connection',
      missing: { title: 'Tracker not tested', hint: 'Run the test to see that it works' },
      failed: { title: 'The test found a problem', hint: 'See what to try, then test again' },
      stale: { title: 'Test the tracker again' },
      expired: { title: 'Test the tracker again' },
    },
    firmware: {
      sufficient: 'Its software is up to date',
      overridden: 'Your supplier approved its software',
      tooOld: 'Its software is out of date',
      unknown: 'Its software is not checked yet',
    },
    location: { denied: { hint: noLocationHint }, unavailable: { hint: noLocationHint } },
    contact: { title: 'Your details', name: 'Your name', nameMissing: 'Enter your name' },
    signature: {
      title: 'Your signature',
      statement: 'I fitted the tracker as the guide describes.',
      padStatement: 'By signing below, I confirm that I fitted the tracker to this vehicle.',
      missing: 'Sign to finish',
    },
    confirmation: { title: 'Your tracker is installed', viewOrder: 'Details' },
    upload: { ready: { hint: 'Your supplier has it too. There is nothing more to do.' } },
  },
  configure: {
    title: 'Fine-tuning',
    sensor: { accelerometer: { title: 'Motion sensor' } },
    firmware: { version: 'Software {{firmware}}', notRead: 'Software not checked yet' },
  },
  devices: {
    add: { title: addTracker },
    noneLinked: { title: 'No tracker added', message: 'Scan the label on the tracker or its box.' },
  },
  diagnostics: {
    title: trackerTest,
    offline: 'The test needs an internet connection. You cannot finish without it.',
    oldFirmware: 'The tracker’s software is out of date.',
    limit: {
      gps: 'Needs {{min}} satellites and open sky',
      signalBars: '{{level}} of {{maxLevel}} bars',
    },
    value: { hdop: 'Precision {{value}}', hdopMissing: 'Precision unknown' },
    check: {
      last_report: { title: 'Last contact' },
      gps_fix: { title: 'Position' },
      supply_voltage: { title: 'Power' },
    },
  },
  errors: { order_read_only: 'This installation is closed and can no longer be changed.' },
  orders: {
    list: { title: 'My vehicles' },
    firstSync: { message: 'Your guide is being saved to this phone.' },
    notices: {
      reassigned: 'Your supplier gave {{order}} to someone else.',
      cancelled: 'Your supplier cancelled {{order}}.',
    },
    detail: {
      start: 'Start installation',
      resume: 'Continue installation',
      syncError: 'This has not reached your supplier yet. It is safe on this phone.',
      cancelled: 'Your supplier cancelled this installation.',
    },
    conflicts: { title: 'Your supplier changed this installation' },
    completion: {
      finished: 'Installation finished',
      flagged: 'Your supplier knows',
      signed: 'Signed',
    },
    stages: {
      configure: 'Fine-tuning',
      configurationState: { noDevice: noTracker, automatic: 'Optional', acknowledged: 'Optional' },
      diagnostics: trackerTest,
      diagnosticsState: { noDevice: noTracker },
      complete: 'Finish',
      unsigned: 'Sign to confirm',
    },
    devices: {
      title: 'Tracker',
      add: addTracker,
      linked: 'Added',
      emptyTitle: 'No tracker added yet',
      emptyHint: 'Scan the label on it or its box',
      unlink: 'Remove this tracker',
      unlinkHint: 'If you added the wrong one',
    },
    documents: {
      library: 'From your supplier',
      exportUnavailable: 'Available once you have finished',
    },
  },
  reports: {
    empty: {
      message: 'Finish an installation and its report appears here.',
      action: 'Go to my vehicles',
    },
  },
  settings: {
    signOut: {
      unsyncedMessage_one:
        'It stays on this phone and goes to your supplier when you next sign in.',
      unsyncedMessage_other:
        'They stay on this phone and go to your supplier when you next sign in.',
    },
  },
  sync: {
    banner: { pullError: 'Updates from your supplier did not arrive.' },
    empty: { message: 'Your supplier has everything that you did on this phone.' },
  },
} as const satisfies PartialTranslation<typeof en>;
