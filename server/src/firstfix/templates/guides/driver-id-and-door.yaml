name: Driver ID and door sensor
icon: id-badge
estimated_minutes: 90
applies_to_models: [Teltonika FMB130]
min_firmware: '03.27.07'
wired_ignition: true
input_tests: [ignition, door, driver_key]
sensor_ranges:
  - { sensor: supply_voltage, min: 11.5, max: 15.2 }
  - { sensor: supply_voltage, min: 23, max: 30 }
  - { sensor: battery_voltage, min: 3.4, max: 4.3 }
recommended_parameters:
  reporting_interval_seconds: 30
  overspeed_threshold_kmh: 110

steps:
  - use: check-vehicle
  - use: identify-tracker
  - use: choose-position
  - use: find-feeds
  - use: connect-ground

  - id: mount-reader
    title: Mount the key reader
    body: >-
      Pick a flat panel that a belted driver can reach. A spare switch blank saves drilling the
      dashboard. Agree the spot with the customer first.
    warning: Look behind the panel before you drill. Never fit anything to an airbag cover.
    images: [mount-reader.svg]
    requirements:
      - id: reader-position-agreed
        type: check
        label: The customer agreed to this spot
      - id: reader-position
        type: choice
        label: Reader position
        options: [Switch blank, Dashboard panel, Bracket]
      - id: reader-photo
        type: photo
        label: Photo of the fitted reader

  - id: connect-reader
    title: Connect the key reader
    body: >-
      Join the wire of the reader's centre contact to 1-Wire data, and the wire of its outer ring to
      the tracker's own ground. Copy the ID engraved on the key that you will test with.
    warning: Vehicle voltage on the 1-Wire pin can damage the tracker.
    images: [connect-reader.svg]
    requirements:
      # Internal, because the ID is all that is needed to copy the key.
      - id: driver-key-id
        type: serial
        label: Driver key ID
        internal: true
      - id: driver-key-count
        type: number
        label: Keys for the customer
        min: 0
        max: 20

  - id: mount-door-switch
    title: Mount the door switch
    body: >-
      Screw the switch to the frame on the side away from the hinges, and the magnet to the door
      facing it. On steel, put plastic spacers under both.
    warning: Keep the switch and its cable where cargo cannot hit them.
    images: [mount-door-switch.svg]
    requirements:
      - id: door-position
        type: choice
        label: Door with the switch
        options: [Rear, Side, Roller shutter, Cab]
      - id: door-switch-gap
        type: number
        label: Gap with the door shut
        min: 1
        max: 12
        unit: mm
      - id: door-switch-photo
        type: photo
        label: Photo of the switch with the door shut

  - id: connect-door-switch
    title: Connect the door switch
    body: >-
      Use the contact that closes when the door opens. Take one wire to digital input 2. The
      tracker's manual says whether the other goes to ground or to a fused permanent feed.
    images: [connect-door-switch.svg]
    requirements:
      - id: door-switch-wiring
        type: choice
        label: The other wire goes to
        options: [Ground, A fused feed]
      - id: door-switch-steady
        type: check
        label: The contact stays open when the shut door is shaken

  - use: connect-power

  - id: test-key-and-door
    title: Test the tracker, door and key
    body: >-
      Leave the trim off, with the vehicle under open sky. Apply the kit settings, then run
      diagnostics with a driver key in your hand. The app tells you what to do next.
    images: [test-key-and-door.svg]
    action: test_device

  - use: secure-tracker
  - use: check-vehicle-again
