name: Hardwired tracker
icon: plug
estimated_minutes: 45
applies_to_models: [Teltonika FMB130, Teltonika FMB920]
min_firmware: '03.27.07'
wired_ignition: true
input_tests: [ignition]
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
  - use: connect-power
  - use: test-tracker
  - use: secure-tracker
  - use: check-vehicle-again
