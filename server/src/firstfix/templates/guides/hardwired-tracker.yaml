name: Hardwired tracker
icon: plug
estimated_minutes: 45
applies_to_models: [Teltonika FMB130, Teltonika FMB920]
min_firmware: '03.27.07'
sensor_ranges:
  - { sensor: supply_voltage, min: 11.5, max: 15.2 }
  - { sensor: supply_voltage, min: 23, max: 30 }
  - { sensor: battery_voltage, min: 3.4, max: 4.3 }
recommended_parameters:
  reporting_interval_seconds: 30
  overspeed_threshold_kmh: 110

steps:
  - use: check-vehicle

  - id: identify-tracker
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

  - id: choose-position
    title: Choose the position
    body: >-
      Find a dry, firm spot out of sight. The antenna side faces up, with only plastic or glass
      between it and the sky.
    warning: Stay clear of airbags, heater ducts and moving parts.
    images: [choose-position.svg]
    requirements:
      - id: mounting-position
        type: choice
        label: Mounting position
        options: [Behind the instruments, Behind the glovebox, Centre console, Elsewhere]
        internal: true
      - id: position-note
        type: note
        label: How to find it next time
        required: false
        internal: true

  - id: find-feeds
    title: Find the two feeds
    body: >-
      Use a multimeter. The permanent feed stays live after the vehicle goes to sleep. The ignition
      feed reads 0 V with the key off and stays live while cranking.
    warning: Never probe yellow airbag plugs or orange high-voltage cables.
    images: [find-feeds.svg]
    requirements:
      - id: ignition-feed-checked
        type: check
        label: The ignition feed reads 0 V with the key off

  - id: connect-ground
    title: Connect the ground
    body: >-
      Crimp a ring terminal on the ground wire and bolt it to bare metal. Expect less than 1 ohm
      between that bolt and battery negative.
    warning: Do not bypass a battery isolator with the ground wire.
    images: [connect-ground.svg]
    requirements:
      - id: ground-secure
        type: check
        label: The ring terminal is tight on bare metal
      - id: ground-resistance
        type: number
        label: Resistance to battery negative
        required: false
        min: 0
        max: 1
        unit: Ω

  - id: connect-power
    title: Connect the power
    body: >-
      Give each feed its own fuse holder, near the joint. Crimp or heat-shrink every joint, and
      insert the fuses only when all are done.
    warning: Airbag, ABS and engine control circuits are off limits.
    images: [connect-power.svg]
    requirements:
      - id: supply-voltage
        type: number
        label: Supply voltage, key off
        min: 10
        max: 30
        unit: V
      - id: wiring-photo
        type: photo
        label: Photo of the fused joints

  - id: test-tracker
    title: Test the tracker
    body: >-
      Leave the trim off, with the vehicle under open sky. Send the settings, then run diagnostics.
      The first GPS fix can take 3 minutes.
    images: [test-tracker.svg]
    action: test_device

  - id: secure-tracker
    title: Secure and seal
    body: >-
      Strap the tracker down with two cable ties and tie up spare wire. Seal the connector, and take
      the photo before the trim goes back.
    warning: Keep wires away from pedals, the steering column and trim screws.
    images: [secure-tracker.svg]
    requirements:
      - id: mounted-photo
        type: photo
        label: Photo of the mounted tracker
        internal: true
      - id: seal-number
        type: serial
        label: Seal number
        required: false
      - id: installation-note
        type: note
        label: Installation note
        required: false

  - use: check-vehicle-again
