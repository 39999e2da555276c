id: plug-in
title: Plug it in
body: >-
  Line up the wide edge of the tracker with the wide edge of the socket and push until it stops.
  Pull a cable tie tight around both.
warning: If it stays loose or a foot could hit it, unplug it and ask for a technician.
images: [plug-in.svg]
requirements:
  - id: plugged-in-photo
    type: photo
    label: Photo of the tracker in the socket
    describes_position: true
  - id: socket-note
    type: note
    label: Where is the socket?
    describes_position: true
