export const configure = {
  title: 'Configure',
  sensors: 'Sensors',
  commands: 'Commands',
  calibrate: 'Calibrate',
  send: 'Send',
  sendChanges_one: 'Send 1 change',
  sendChanges_other: 'Send {{count}} changes',
  connection: {
    online: 'Online',
    offline: 'Offline',
    reading: 'Reading',
    phoneOffline: 'Offline. Commands wait on this phone until the network returns.',
    neverConnected: 'This tracker has never connected. Check that it has power.',
    lastSeen: 'The tracker has been silent since {{time}}. Start the engine to wake it.',
  },
  firmware: {
    version: 'Firmware {{firmware}}',
    notRead: 'Firmware not read yet',
    minimum: 'Minimum {{minFirmware}}',
    check: 'Check',
    checkLabel: 'Check firmware',
    command: 'Firmware check',
    outdated: {
      title: 'Too old for this kit',
      message: 'Update or swap the tracker, or add a note that says why it can stay.',
    },
    unknown: {
      title: 'Needed to complete',
      message: 'Tap Check once the tracker has power. Diagnostics read it too.',
    },
    selfInstall:
      'Your tracker’s software is out of date. Ask your supplier to update or approve it before you finish.',
  },
  override: {
    add: 'Add override note',
    title: 'Keep this firmware?',
    message: 'Your note goes in the report, and lets you complete the order with this firmware.',
    note: 'Override note',
    placeholder: 'Why it is acceptable, and who agreed',
  },
  parameter: {
    reportingIntervalSeconds: {
      label: 'Reporting interval',
      unit: 's',
      command: 'Reporting interval {{value}} s',
    },
    overspeedThresholdKmh: {
      label: 'Overspeed limit',
      unit: 'km/h',
      command: 'Overspeed limit {{value}} km/h',
    },
    apn: { label: 'APN', hint: 'From the SIM’s provider', command: 'APN {{value}}' },
  },
  field: {
    reading: 'Reading',
    notRead: 'Not read',
    limits: '{{min}} to {{max}}',
    oldValue: 'Was {{value}}',
    newValue: 'New value',
    invalidNumber: 'Enter a whole number from {{min}} to {{max}}.',
    invalidApn: 'Use up to {{max}} letters, digits, dots, hyphens or underscores.',
  },
  apnConfirmation: {
    title: 'Change the APN?',
    message:
      'A wrong APN cuts the tracker off, and this app cannot undo that. Check it against the SIM’s paperwork.',
    oldValue: 'Current APN',
    newValue: 'New APN',
    confirm: 'Change APN',
  },
  sensor: {
    accelerometer: {
      title: 'Accelerometer',
      hint: 'Park level first. Finishes on the next drive.',
      started: 'Started. Finishes on the next drive.',
      command: 'Calibrate accelerometer',
    },
  },
  command: {
    status: { queued: 'Queued', sent: 'Sent', acknowledged: 'Acknowledged', failed: 'Failed' },
    acknowledgedAt: 'Acknowledged {{time}}',
    timeLeft: '{{minutes}}:{{seconds}} left',
    cancelLabel: 'Cancel {{title}}',
    retryLabel: 'Retry {{title}}',
    error: {
      no_response: 'Device did not respond',
      not_applied: 'Device did not accept the value',
      not_supported: 'Device does not support this command',
    },
  },
} as const;
