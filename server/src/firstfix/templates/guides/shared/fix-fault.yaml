id: fix-fault
title: Find and fix the fault
body: >-
  Work from the supply towards the tracker: fuses, joints, ground, plug, SIM and the antenna's view
  of the sky. If the tracker itself is dead, it needs a swap.
warning: Never probe yellow airbag plugs or orange high-voltage cables.
images: [find-feeds.svg]
requirements:
  - id: fault-cause
    type: choice
    label: Cause of the fault
    options: [Fuse, Wiring, Unplugged, SIM, Antenna position, Sensor, Settings, None found]
  - id: repair-note
    type: note
    label: What you did
  - id: position-note
    type: note
    label: New position, if the tracker was moved
    required: false
    internal: true
    describes_position: true
