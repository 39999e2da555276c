id: connect-ground
title: Connect the ground
body: >-
  Crimp a ring terminal on the ground wire and bolt it to bare metal. Expect less than 1 ohm
  between that bolt and battery negative.
warning: Do not bypass a battery isolator with the ground wire.
images: [connect-ground.svg]
requirements:
  - id: ground-secure
    type: check
    label: The ring terminal is tight on bare metal
  - id: ground-resistance
    type: number
    label: Resistance to battery negative
    required: false
    min: 0
    max: 1
    unit: Ω
