"""The Teltonika FMB protocol, as pure functions over bytes and text."""
