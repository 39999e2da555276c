name: Fridge temperature probe
icon: temperature-half
estimated_minutes: 100
applies_to_models: [Teltonika FMB130]
min_firmware: '03.27.07'
wired_ignition: true
input_tests: [ignition]
sensor_ranges:
  - { sensor: supply_voltage, min: 11.5, max: 15.2 }
  - { sensor: supply_voltage, min: 23, max: 30 }
  - { sensor: battery_voltage, min: 3.4, max: 4.3 }
  # Wider than any set point, because a body whose fridge is off is at air temperature.
  - { sensor: temperature_1, min: -35, max: 50 }
recommended_parameters:
  reporting_interval_seconds: 60
  overspeed_threshold_kmh: 90

steps:
  - use: check-vehicle
  - use: identify-tracker
  - use: choose-position
  - use: find-feeds
  - use: connect-ground

  - id: isolate-fridge
    title: Switch the fridge off
    body: >-
      Ask the customer how long the load can go without cooling. Write down the set point, turn the
      unit off at its main switch and pull out the standby mains lead.
    warning: A fridge unit that is only idle can start its fans and belts at any moment.
    images: [isolate-fridge.svg]
    requirements:
      - id: set-point
        type: number
        label: Fridge set point
        min: -35
        max: 30
        unit: °C
      - id: fridge-isolated
        type: check
        label: The main switch is off and the mains lead is out

  - id: mount-probe
    title: Mount the probe
    body: >-
      Fix the probe below the cooling unit, where the air flows back into it. Hold the tip off the
      wall on spacers, and fit a guard against pallets.
    warning: Refrigerant pipes and wires run inside the walls. Use existing fixing points.
    images: [mount-probe.svg]
    requirements:
      - id: probe-serial
        type: serial
        label: Probe ID
      - id: probe-compartment
        type: choice
        label: Compartment
        options: [The only one, Front, Rear]
      - id: probe-photo
        type: photo
        label: Photo of the probe and its guard

  - id: route-probe-cable
    title: Run the probe cable
    body: >-
      Feed the cable through an existing entry in the wall, and seal both sides. Let the cable dip
      below the entry, then clip it all the way to the cab.
    warning: Keep the drains open, and leave slack where the cab tilts.
    images: [route-probe-cable.svg]
    requirements:
      - id: cable-entry-photo
        type: photo
        label: Photo of the sealed cable entry

  - id: connect-probe
    title: Connect the probe
    body: >-
      Join the probe's three wires to the tracker's 1-Wire power, 1-Wire data and ground. Go by the
      probe's data sheet, because wire colours differ between makers.
    warning: Vehicle voltage destroys the probe.
    images: [connect-probe.svg]
    requirements:
      - id: probe-power-checked
        type: check
        label: The probe is powered from the 1-Wire pin

  - use: connect-power

  - id: calibrate-probe
    title: Calibrate the probe
    body: >-
      Apply the kit settings in Configure. Hold the probe and your reference thermometer in ice
      water until both settle, then calibrate. Swap a probe that is over a degree out.
    images: [calibrate-probe.svg]
    action: test_device
    requirements:
      - id: probe-calibrated
        type: check
        label: The probe's offset is saved
      - id: reference-serial
        type: serial
        label: Reference thermometer serial number
      - id: reference-photo
        type: photo
        label: Photo of the reference reading

  - id: restart-fridge
    title: Restart the fridge
    body: >-
      Dry the probe and close the body. Switch the unit on at its old set point, plug the mains lead
      back in if it was in, and wait for it to start cooling.
    warning: Check that nobody is inside before you shut the doors.
    images: [restart-fridge.svg]
    requirements:
      - id: fridge-cooling
        type: check
        label: The fridge is running and cooling

  - use: test-tracker
  - use: secure-tracker
  - use: check-vehicle-again
