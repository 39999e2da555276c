name: OBD plug-in tracker
icon: car
estimated_minutes: 15
applies_to_models: [Teltonika FMB003]
min_firmware: '03.27.07'
self_install_allowed: true
sensor_ranges:
  - { sensor: supply_voltage, min: 11.5, max: 15.2 }
  - { sensor: supply_voltage, min: 23, max: 30 }
recommended_parameters:
  reporting_interval_seconds: 30
  overspeed_threshold_kmh: 110

steps:
  - use: check-vehicle

  - id: identify-tracker
    title: Add the tracker
    body: >-
      Look for the 15-digit number marked IMEI on the tracker's label or its box. Scan it or type it
      in now, because the label is hard to see once it is plugged in.
    images: [identify-plug-in.svg]
    action: link_device

  - id: find-port
    title: Find the socket
    body: >-
      With the engine off, look under the dashboard on the driver's side for a socket with two rows
      of 8 holes. It may be behind a small flap.
    warning: If the socket is damaged or round, stop and ask for a technician.
    images: [find-port.svg]

  - id: measure-port
    title: Measure the socket
    body: >-
      With the key off, measure between pin 16 and pin 4. On a 24 V vehicle, first confirm in the
      maker's manual that the tracker accepts it.
    warning: Use thin probes, and never bridge two pins.
    images: [measure-port.svg]
    self_install_visible: false
    requirements:
      - id: supply-voltage
        type: number
        label: Supply voltage, key off
        min: 10
        max: 30
        unit: V

  - id: plug-in
    title: Plug it in
    body: >-
      Line up the wide edge of the tracker with the wide edge of the socket and push until it stops.
      Pull a cable tie tight around both.
    warning: If it stays loose or a foot could hit it, unplug it and ask for a technician.
    images: [plug-in.svg]
    requirements:
      - id: plugged-in-photo
        type: photo
        label: Photo of the tracker in the socket
      - id: socket-note
        type: note
        label: Where is the socket?

  - id: test-tracker
    title: Test the tracker
    body: >-
      Start the engine and give the tracker about 3 minutes to find its position. Then test it.
    warning: Never run the engine in a closed garage.
    images: [test-tracker.svg]
    action: test_device

  - id: seal-tracker
    title: Seal the tracker
    body: Stick a numbered seal across the gap, so that it tears if the tracker is pulled out.
    images: [seal-plug-in.svg]
    self_install_visible: false
    requirements:
      - id: seal-number
        type: serial
        label: Seal number
        required: false

  - use: check-vehicle-again
