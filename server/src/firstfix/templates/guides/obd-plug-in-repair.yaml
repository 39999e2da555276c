based_on: obd-plug-in
name: OBD plug-in tracker repair
work_order_type: repair
estimated_minutes: 20
self_install_allowed: false
# The tracker keeps the parameters that the customer has been using.
recommended_parameters: {}

steps:
  - use: check-vehicle
  - use: locate-tracker
  - use: fix-fault
  - use: plug-in
  - use: test-plug-in
  - use: seal-plug-in
  - use: check-vehicle-again
