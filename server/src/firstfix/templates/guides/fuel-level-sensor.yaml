name: Fuel level sensor
icon: gas-pump
estimated_minutes: 210
applies_to_models: [Teltonika FMB125]
min_firmware: '03.27.07'
wired_ignition: true
input_tests: [ignition]
sensor_ranges:
  - { sensor: supply_voltage, min: 11.5, max: 15.2 }
  - { sensor: supply_voltage, min: 23, max: 30 }
  - { sensor: battery_voltage, min: 3.4, max: 4.3 }
  - { sensor: fuel_level_1, min: 1, max: 4095 }
recommended_parameters:
  reporting_interval_seconds: 30
  overspeed_threshold_kmh: 90

steps:
  - use: check-vehicle

  - id: inspect-tank
    title: Inspect the tank
    body: >-
      Read the capacity from the tank's plate. Show the customer any dents, leaks or loose straps
      before you start.
    warning: This guide is for diesel. Do not drill a petrol or gas tank.
    images: [inspect-tank.svg]
    requirements:
      - id: tank-holds-diesel
        type: check
        label: The tank is a diesel tank
      - id: tank-side
        type: choice
        label: Tank that gets the sensor
        options: [The only one, Left, Right]
      - id: tank-capacity
        type: number
        label: Tank capacity
        min: 20
        max: 2000
        unit: L
      - id: tank-photo
        type: photo
        label: Photo of the tank before the work

  - use: identify-tracker
  - use: choose-position
  - use: find-feeds
  - use: connect-ground

  - id: make-tank-safe
    title: Make the tank safe
    body: >-
      Work in the open air. Disconnect the battery and clear away anything that can spark. Drain the
      tank and clear its vapour the way its maker prescribes.
    warning: The vapour in a drained tank can explode.
    images: [make-tank-safe.svg]
    requirements:
      - id: battery-isolated
        type: check
        label: The battery is off and an extinguisher is at hand
      - id: tank-prepared
        type: check
        label: The tank is drained and free of vapour

  - id: drill-tank
    title: Drill the hole
    body: >-
      Mark the middle of the top, where slopes disturb the level least. Look inside for baffles, the
      float and the pickup. Drill slowly with a greased hole saw, and let no swarf fall in.
    warning: Stop if you smell fuel. Never use a grinder or a flame.
    images: [drill-tank.svg]
    requirements:
      - id: hole-photo
        type: photo
        label: Photo of the hole in the tank

  - id: cut-fuel-probe
    title: Cut the probe
    body: >-
      Measure the depth through the hole and subtract the floor gap in the sensor's manual, often 10
      mm. Saw the probe square and clean the burrs out of the tube.
    warning: A probe cut below its maker's minimum length is ruined.
    images: [cut-fuel-probe.svg]
    requirements:
      - id: fuel-sensor-serial
        type: serial
        label: Fuel sensor serial number
      - id: probe-length
        type: number
        label: Probe length after cutting
        min: 100
        max: 2000
        unit: mm
      - id: cut-probe-photo
        type: photo
        label: Photo of the probe beside a tape measure

  - id: teach-fuel-sensor
    title: Set empty and full
    body: >-
      Connect the maker's set-up tool. Store empty with the probe dry, then full with all of it in a
      tube of diesel. Give the sensor RS-485 address 1.
    images: [teach-fuel-sensor.svg]
    requirements:
      - id: empty-and-full-stored
        type: check
        label: Empty and full are stored in the sensor

  - id: mount-fuel-sensor
    title: Mount the sensor
    body: >-
      Wipe the tank top and lay the gasket flat. Lower the probe in with its cable towards the
      chassis, and tighten opposite screws in turn.
    images: [mount-fuel-sensor.svg]
    requirements:
      - id: gasket-seated
        type: check
        label: The gasket is flat and the screws are tight

  - id: connect-fuel-sensor
    title: Connect the sensor
    body: >-
      Run the cable to the cab, with a tie every 50 cm. Use the tracker's feed and ground, add a
      fuse holder for the sensor, and join A to A and B to B. Then reconnect the battery.
    warning: Keep the cable off the exhaust, brake lines and moving parts.
    images: [connect-fuel-sensor.svg]
    requirements:
      - id: serial-port-configured
        type: check
        label: The tracker's RS-485 port is set to fuel sensor (LLS), address 1
      - id: cable-run-photo
        type: photo
        label: Photo of the cable along the chassis

  - use: connect-power

  - id: calibrate-tank
    title: Calibrate the tank
    body: >-
      Park level, with the key on and the engine off. In Configure, apply the kit settings and
      calibrate the fuel sensor: one row for the empty tank, then one after each measured portion.
    warning: Do not move the vehicle until the tank is full.
    images: [calibrate-tank.svg]
    action: test_device
    requirements:
      - id: tank-calibrated
        type: check
        label: The tank table runs from empty to full
      - id: pump-meter-photo
        type: photo
        label: Photo of the pump meter at the end

  - use: test-tracker

  - id: seal-fuel-sensor
    title: Seal the sensor
    body: >-
      With the tank full, wipe around the head and look for diesel on the cloth. Put one numbered
      seal on the screws and one on the connector.
    images: [seal-fuel-sensor.svg]
    requirements:
      - id: tank-leak-free
        type: check
        label: No fuel leaks at the sensor
      - id: head-seal-number
        type: serial
        label: Head seal number
      - id: connector-seal-number
        type: serial
        label: Connector seal number
      - id: sensor-seals-photo
        type: photo
        label: Photo of the sensor with both seals

  - use: secure-tracker
  - use: check-vehicle-again
