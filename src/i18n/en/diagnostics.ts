export const diagnostics = {
  title: 'Diagnostics',
  offline: 'Diagnostics need network – will be required before completion',
  run: 'Run',
  running: 'Running',
  stopWaiting: 'Stop waiting',
  rerun: 'Run again',
  continue: 'Continue',
  nextTracker: 'Next tracker',
  oldFirmware: 'Firmware {{firmware}} is older than {{minFirmware}}.',
  reviewFirmware: 'Review',
  passedCount: '{{passedCount}} of {{checkCount}} checks passed',
  checkPassed: '{{title}} passed',
  checkFailed: '{{title}} failed',
  tryThis: 'Try this',
  section: { preview: 'What is checked', dependent: 'Waiting for a report', passed: 'Passed' },
  summary: {
    missing: { title: 'Not run yet', message: 'Park outdoors and start the engine first.' },
    running: { title: 'Asking the tracker', message: 'A fresh report can take 15 seconds.' },
    passed: {
      title: 'All checks passed',
      message_one: 'Run at {{time}}.\nValid for 1 more minute.',
      message_other: 'Run at {{time}}.\nValid for {{count}} more minutes.',
    },
    failed: {
      title_one: '1 check failed',
      title_other: '{{count}} checks failed',
      never_connected: 'Never connected',
      sleep_mode: 'Probably asleep',
      connection_lost: 'Silent since {{time}}',
      message: 'Run at {{time}}. Fix it before you leave the vehicle.',
    },
    stale: {
      title: 'Needs a new run',
      message: 'The tracker was changed or relinked after it passed at {{time}}.',
    },
    expired: {
      title: 'Result expired',
      message: 'It passed at {{time}}, and a result counts for 30 minutes.',
    },
    readOnly: '{{time}}. This result is kept with the order.',
  },
  check: {
    last_report: { title: 'Last report', description: 'The tracker reaches the server' },
    gps_fix: { title: 'GPS fix', description: 'It knows where the vehicle is' },
    gsm_signal: { title: 'Mobile signal', description: 'It has a steady connection' },
    supply_voltage: { title: 'Supply voltage', description: 'The vehicle powers it' },
    battery_voltage: { title: 'Backup battery', description: 'It keeps going if power is cut' },
    temperature_1: { title: 'Temperature probe 1', description: 'It gives a plausible reading' },
    temperature_2: { title: 'Temperature probe 2', description: 'It gives a plausible reading' },
    fuel_level_1: { title: 'Fuel sensor 1', description: 'It reports the tank’s level' },
    fuel_level_2: { title: 'Fuel sensor 2', description: 'It reports the tank’s level' },
    ignition: { title: 'Ignition wire', description: 'You turn the key when asked' },
    door: { title: 'Door switch', description: 'You open the door when asked' },
    driver_key: { title: 'Driver key', description: 'You present a key when asked' },
  },
  input: {
    stateSeen: '{{state}}, seen',
    stateAwaited: '{{state}}, not seen yet',
    passed: 'The tracker saw every step.',
    notTested: 'Not tested',
    state: {
      off: { label: 'Off', prompt: 'Now turn the key off.' },
      on: { label: 'On', prompt: 'Now turn the key on.' },
      closed: { label: 'Closed', prompt: 'Now close the door.' },
      open: { label: 'Open', prompt: 'Now open the door.' },
      absent: { label: 'No key', prompt: 'Now take the key off the reader.' },
      present: { label: 'Key read', prompt: 'Now hold the key on the reader.' },
    },
    ignition: {
      instruction: 'Turn the key off, then on, then off',
      limit: 'Follows the key',
      passed: 'Off, on, off',
      input_stuck_active: {
        value: 'Stayed on',
        remediation:
          'The ignition wire is probably on a constant feed. Move it to one that reads 0 V with the key off, then retry.',
      },
      input_stuck_inactive: {
        value: 'Stayed off',
        remediation:
          'The ignition wire gets no power with the key on. Check its fuse and its joint, and that it goes to input 1.',
      },
      unfinished:
        'Retry and turn the key when asked. If a step is never ticked, measure the ignition wire: it must be live with the key on and read 0 V with the key off.',
    },
    door: {
      instruction: 'Close the door, open it, then\u00A0close\u00A0it',
      limit: 'Follows the door',
      passed: 'Closed, open, closed',
      input_stuck_active: {
        value: 'Stayed open',
        remediation:
          'Bring the magnet within 12 mm of the switch with the door shut, and check the switch’s polarity.',
      },
      input_stuck_inactive: {
        value: 'Stayed closed',
        remediation: 'Check the switch’s feed and its joints, and that it goes to input 2.',
      },
      unfinished:
        'Retry and move the door when asked. If a step is never ticked, check the magnet’s gap and the wire to input 2.',
    },
    driver_key: {
      instruction: 'Clear the reader, then hold a driver key on it',
      limit: 'Reads a key',
      passed: 'Key read',
      input_stuck_active: {
        value: 'Key never left',
        remediation:
          'Take every key off the reader. If none is there, check its data wire for a short.',
      },
      input_stuck_inactive: {
        value: 'No key read',
        remediation:
          'Try another key. Check that the reader is on the 1-Wire data pin and the tracker’s own ground.',
      },
      unfinished:
        'Retry and present a key when asked. If it is never ticked, check the reader’s data wire and ground.',
    },
  },
  warning: {
    title: 'This may be the wrong vehicle',
    distance: 'The tracker is {{kilometers}}\u00A0km from this phone.',
    vin_mismatch: 'The tracker reports another VIN: {{vin}}.',
    remediation: 'Check that this vehicle is {{plate}} and that its tracker’s IMEI is {{imei}}.',
  },
  age: {
    seconds: '{{value}} s ago',
    minutes: '{{value}} min ago',
    hours: '{{value}} h ago',
    days: '{{value}} days ago',
  },
  value: {
    missing: 'Not reported',
    satellites_one: '1 satellite',
    satellites_other: '{{count}} satellites',
    hdop: 'HDOP {{value}}',
    hdopMissing: 'HDOP not reported',
    raw: 'Raw {{value}}',
    estimate: 'About {{value}}',
    reading: '{{value}} {{unit}}',
  },
  limit: {
    age: 'Within {{minutes}} minutes',
    gps: 'Needs {{min}} satellites, HDOP\u00A0≤\u00A0{{max}}',
    signal: 'Needs {{min}} of {{max}}',
    signalBars: '{{level}} of {{maxLevel}} bars · needs\u00A0{{min}}\u00A0of\u00A0{{max}}',
    rawRange: 'Raw {{min}} to {{max}}',
    range: '{{min}} to {{max}} {{unit}}',
  },
  remediation: {
    never_connected:
      'Check that the IMEI matches the label and that the tracker has power. It also needs an active SIM with no PIN, its APN and this server’s address.',
    sleep_mode:
      'Trackers sleep while the ignition is off. Start the engine, wait a minute and retry.',
    connection_lost:
      'The tracker was connected and stopped. Check the fuse, the ground and the SIM. If you changed the APN, check that too.',
    no_current_record:
      'The tracker is connected but has sent no recent record. Move the vehicle outdoors so that it can set its clock, then retry.',
    report_required: 'This is checked as soon as the tracker reports.',
    gps_no_fix:
      'Park under open sky and wait 3 minutes for the first fix. Check that no metal covers the tracker.',
    gps_weak: 'Move the vehicle outdoors. Turn the antenna side up, with no metal above it.',
    signal_weak:
      'Move the vehicle away from buildings. If the signal stays weak, mount the tracker higher and clear of metal.',
    not_reported:
      'The tracker left this value out of its report. Retry once. If it is still missing, it has to be enabled in the tracker’s settings.',
    sensor_error: 'The sensor sent an error. Check its connector and its wires, then retry.',
    below_range: 'The reading is too low. Check the sensor and its wiring, then retry.',
    above_range: 'The reading is too high. Check the sensor and its wiring, then retry.',
    supply_voltage: {
      below_range:
        'Measure at the tracker’s plug. Check the fuse, the joint and the ground, or start the engine if the vehicle’s battery is low.',
      above_range:
        'Measure at the battery. The same reading there means a charger or a vehicle fault; otherwise choose another feed.',
    },
    battery_voltage: {
      below_range:
        'Check that the battery inside the tracker is plugged in, then let it charge for a few minutes.',
      above_range: 'The tracker’s battery is overcharged. Retry once, then replace the tracker.',
    },
  },
  selfInstallRemediation:
    'Push the tracker fully into its socket, start the engine outdoors and wait 3 minutes. If it still fails, contact your supplier.',
} as const;
