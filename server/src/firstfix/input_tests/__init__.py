"""Live tests of a tracker's inputs: the ignition, a door switch and a driver key reader."""
