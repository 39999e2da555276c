id: test-tracker
title: Test the tracker
body: >-
  Start the engine and give the tracker about 3 minutes to find its position. Then test it.
warning: Never run the engine in a closed garage.
images: [test-tracker.svg]
action: test_device
