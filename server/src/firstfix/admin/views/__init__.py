"""The lists and forms that sqladmin serves. Each list has a template in `lists/`."""
