id: check-vehicle-again
title: Check the vehicle again
body: >-
  Put back anything you took off. Press each pedal and turn the wheel both ways, then start the
  engine and compare the dashboard with how you found it.
images: [check-vehicle-again.svg]
requirements:
  - id: vehicle-works
    type: check
    label: Controls are free, with no new warning light
  - id: dashboard-photo
    type: photo
    label: Photo of the dashboard, engine running
