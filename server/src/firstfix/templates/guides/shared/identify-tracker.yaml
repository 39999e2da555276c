id: identify-tracker
title: Identify the tracker
body: >-
  Add the tracker by the IMEI on its label. Fit the SIM while the power is off. Where the
  maker's manual differs from this guide, follow the manual.
images: [identify-tracker.svg]
action: link_device
requirements:
  - id: tracker-serial
    type: serial
    label: Tracker serial number
    prefill: device_serial
