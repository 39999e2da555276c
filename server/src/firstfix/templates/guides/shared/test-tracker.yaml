id: test-tracker
title: Test the tracker
body: >-
  Leave the trim off, with the vehicle under open sky. Apply the kit settings, then run
  diagnostics. The first GPS fix can take 3 minutes.
images: [test-tracker.svg]
action: test_device
