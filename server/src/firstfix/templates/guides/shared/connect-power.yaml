id: connect-power
title: Connect the power
body: >-
  Give each feed its own fuse holder, near the joint. The ignition feed goes to digital input 1.
  Crimp or heat-shrink every joint, and insert the fuses only when all are done.
warning: Airbag, ABS and engine control circuits are off limits.
images: [connect-power.svg]
requirements:
  - id: supply-voltage
    type: number
    label: Supply voltage, key off
    min: 10
    max: 30
    unit: V
  - id: wiring-photo
    type: photo
    label: Photo of the fused joints
