id: measure-port
title: Measure the socket
body: >-
  With the key off, measure between pin 16 and pin 4. On a 24 V vehicle, first confirm in the
  maker's manual that the tracker accepts it.
warning: Use thin probes, and never bridge two pins.
images: [measure-port.svg]
self_install_visible: false
requirements:
  - id: supply-voltage
    type: number
    label: Supply voltage, key off
    min: 10
    max: 30
    unit: V
