id: seal-tracker
title: Seal the tracker
body: Stick a numbered seal across the gap, so that it tears if the tracker is pulled out.
images: [seal-plug-in.svg]
self_install_visible: false
requirements:
  - id: seal-number
    type: serial
    label: Seal number
    required: false
