id: locate-tracker
title: Find the tracker
body: >-
  Take off only the trim that you need to reach it. Look at the seal and the wiring before you
  touch them.
images: [locate-tracker.svg]
action: locate_device
requirements:
  - id: condition-found
    type: choice
    label: How you found it
    options: [Untouched, Seal broken, Unplugged or cut, Damaged, Missing]
  - id: condition-photo
    type: photo
    label: Photo of the tracker as found
    required: false
    internal: true
