id: choose-position
title: Choose the position
body: >-
  Find a dry, firm spot out of sight. The antenna side faces up, with only plastic or glass
  between it and the sky.
warning: Stay clear of airbags, heater ducts and moving parts.
images: [choose-position.svg]
requirements:
  - id: mounting-position
    type: choice
    label: Mounting position
    options: [Behind the instruments, Behind the glovebox, Centre console, Elsewhere]
    internal: true
    describes_position: true
  - id: position-note
    type: note
    label: How to find it next time
    required: false
    internal: true
    describes_position: true
