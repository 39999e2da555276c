id: check-vehicle
title: Check the vehicle
body: >-
  Park outdoors with the parking brake on. Match the plate to the order, start the engine and look
  for warning lights. Then switch off.
images: [check-vehicle.svg]
requirements:
  - id: vehicle-photo
    type: photo
    label: Photo of the vehicle and its plate
  - id: odometer
    type: number
    label: Odometer
    min: 0
    max: 3000000
    unit: km
  - id: warning-lights-before
    type: choice
    label: Warning lights before the work
    options: [None, One or more are on]
  - id: existing-damage
    type: note
    label: Damage or faults already there
    required: false
