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
  - use: identify-plug-in

  - id: find-port
    title: Find the socket
    body: >-
      With the engine off, look under the dashboard on the driver's side for a socket with two rows
      of 8 holes. It may be behind a small flap.
    warning: If the socket is damaged or round, stop and ask for a technician.
    images: [find-port.svg]

  - use: measure-port
  - use: plug-in
  - use: test-plug-in
  - use: seal-plug-in
  - use: check-vehicle-again
