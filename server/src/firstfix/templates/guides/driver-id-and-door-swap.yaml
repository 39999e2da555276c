based_on: driver-id-and-door
name: Driver ID and door sensor, tracker swap
work_order_type: swap
estimated_minutes: 30

steps:
  - use: check-vehicle
  - use: locate-tracker
  - use: remove-tracker
  - use: identify-tracker
  - use: fit-replacement
  - use: test-tracker
  - use: secure-tracker
  - use: check-vehicle-again
