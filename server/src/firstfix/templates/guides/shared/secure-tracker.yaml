id: secure-tracker
title: Secure and seal
body: >-
  Strap the tracker down with two cable ties and tie up spare wire. Seal the connector, and take
  the photo before the trim goes back.
warning: Keep wires away from pedals, the steering column and trim screws.
images: [secure-tracker.svg]
requirements:
  - id: mounted-photo
    type: photo
    label: Photo of the mounted tracker
    internal: true
    describes_position: true
  - id: seal-number
    type: serial
    label: Seal number
    required: false
  - id: installation-note
    type: note
    label: Note for the customer
    required: false
