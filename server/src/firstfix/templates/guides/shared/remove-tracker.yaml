id: remove-tracker
title: Take the tracker out
body: >-
  Pull its fuses first, if it has any. Cut the ties, unplug it, and compare the IMEI on its label
  with the one below.
warning: Never cut two wires at once.
images: [remove-tracker.svg]
action: remove_device
