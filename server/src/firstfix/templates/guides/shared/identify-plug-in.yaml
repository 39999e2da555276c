id: identify-tracker
title: Add the tracker
body: >-
  Look for the 15-digit number marked IMEI on the tracker's label or its box. Scan it or type it
  in now, because the label is hard to see once it is plugged in.
images: [identify-plug-in.svg]
action: link_device
