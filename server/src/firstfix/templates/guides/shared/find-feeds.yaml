id: find-feeds
title: Find the two feeds
body: >-
  Use a multimeter. The permanent feed stays live after the vehicle goes to sleep. The ignition
  feed reads 0 V with the key off and stays live while cranking.
warning: Never probe yellow airbag plugs or orange high-voltage cables.
images: [find-feeds.svg]
requirements:
  - id: ignition-feed-checked
    type: check
    label: The ignition feed reads 0 V with the key off
