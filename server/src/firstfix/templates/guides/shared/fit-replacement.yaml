id: fit-replacement
title: Connect the new tracker
body: >-
  Check that the harness suits the new tracker's pins, and that its joints are sound. Plug the
  tracker in, then put the fuses back.
warning: A plug that fits can still have other pins. Compare the two manuals.
images: [connect-power.svg]
requirements:
  - id: supply-voltage
    type: number
    label: Supply voltage, key off
    min: 10
    max: 30
    unit: V
