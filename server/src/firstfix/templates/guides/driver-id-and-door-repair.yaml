based_on: driver-id-and-door
name: Driver ID and door sensor repair
work_order_type: repair
estimated_minutes: 40
# The tracker keeps the parameters that the customer has been using.
recommended_parameters: {}

steps:
  - use: check-vehicle
  - use: locate-tracker
  - use: fix-fault
  - use: test-tracker
  - use: secure-tracker
  - use: check-vehicle-again
