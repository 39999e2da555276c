name: Tracker removal
work_order_type: removal
icon: box-open
estimated_minutes: 20
applies_to_models: [Teltonika FMB130, Teltonika FMB920, Teltonika FMB125, Teltonika FMB003]
min_firmware: '0'

steps:
  - use: check-vehicle
  - use: locate-tracker
  - use: remove-tracker

  - id: make-safe
    title: Make the wiring safe
    body: >-
      Take out the harness, or leave its fuses out and seal each wire end on its own. Tie back
      whatever stays. After a plug-in tracker, close the socket's cover.
    warning: Tape alone comes loose. Use heat-shrink caps.
    images: [make-wiring-safe.svg]
    requirements:
      - id: wiring-safe
        type: check
        label: No bare or live wire is left
      - id: wiring-safe-photo
        type: photo
        label: Photo of where the tracker was

  - use: check-vehicle-again
