based_on: obd-plug-in
name: OBD plug-in tracker swap
work_order_type: swap
estimated_minutes: 15
self_install_allowed: false

steps:
  - use: check-vehicle
  - use: locate-tracker
  - use: remove-tracker
  - use: identify-plug-in
  - use: plug-in
  - use: test-plug-in
  - use: seal-plug-in
  - use: check-vehicle-again
