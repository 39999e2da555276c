"""The library of manuals that technicians attach to work orders."""
