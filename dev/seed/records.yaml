# Made-up records for development. Each `day` is an offset from today.
installer: { company_name: Pennine Telematics Ltd, time_zone: Europe/London }

companies:
  northline:
    name: Northline Logistics
    type: customer
    contact_name: Claire Dunmore
    contact_phone: +44 161 496 0142
  polar:
    name: Polar Fresh Transport
    type: customer
    contact_name: Łukasz Wróbel
    contact_phone: +44 161 496 0377
    fleet_platform_address: fleet.polarfresh.example:20500
  harbour:
    name: Harbour Couriers
    type: customer
    contact_name: Inès Lefèvre
    contact_phone: +44 151 496 0815
  greenway:
    name: Greenway Gardens
    type: customer
    contact_name: Priya Raman
    contact_phone: +44 7700 900412
  ridgeway:
    name: Ridgeway Haulage
    type: carrier
    contact_name: Owen Pritchard
    contact_phone: +44 113 496 0260
  meridian:
    name: Meridian Freight
    type: carrier
    contact_name: Aisha Karim
    contact_phone: +44 121 496 0593

# Passwords and names are in test-data.json.
users:
  technician@example.com: { role: technician }
  new.technician@example.com: { role: technician }
  customer@example.com: { role: self_installer, company: greenway, feature_self_install: true }
  disabled.customer@example.com: { role: self_installer, company: harbour }

vehicles:
  - { plate: BN-774-QD, company: northline, make: Ford, model: Transit, vin: WF0XXXTTGXNA41207 }
  - { plate: BR-052-HV, company: northline, make: DAF, model: XF 480, vin: XLRTEH4300G381654 }
  - { plate: CL-389-EZ, company: harbour, make: Citroën, model: Berlingo }
  - { plate: FT-907-RS, company: harbour, make: Renault, model: Master, vin: VF1MA000X68214793 }
  - { plate: CX-218-MB, company: harbour, make: Peugeot, model: Boxer, vin: VF3YCBNFC12R60318 }
  - { plate: DK-640-PA, company: polar, make: Iveco, model: Daily, vin: ZCFC135B605482917 }
  - { plate: EL-561-NG, company: northline, make: Ford, model: Transit, vin: WF0XXXTTGXPB77520 }
  - { plate: GH-482-KL, company: polar, make: Mercedes-Benz, model: Sprinter }
  - { plate: GK-126-WA, company: harbour, make: Volkswagen, model: Caddy }
  - { plate: EM-315-TW, company: northline, make: Volvo, model: FH 460, vin: YV2RTY0A5NB964138 }
  - { plate: GP-733-JC, company: polar, make: MAN, model: TGL 12.220 }
  - { plate: HA-204-LX, company: northline, make: Ford, model: Transit Custom }
  - { plate: FW-848-BE, company: greenway, make: Toyota, model: Proace }

devices:
  # In stock. test-data.json lists the IMEIs that the toolbar offers.
  - { imei: '352093086418273', serial: '1102447719', model: Teltonika FMB130, firmware: 03.29.00 }
  - { imei: '352093086418356', serial: '1102447726', model: Teltonika FMB130, firmware: 03.29.00 }
  - { imei: '352093086418430', serial: '1102447733', model: Teltonika FMB130, firmware: 03.29.00 }
  - { imei: '352093086451902', serial: '1102451871', model: Teltonika FMB920, firmware: 03.28.07 }
  - { imei: '352093087714092', serial: '1104806392', model: Teltonika FMB125, firmware: 03.29.00 }
  - { imei: '352093089042716', serial: '1109930877', model: Teltonika FMB003, firmware: 03.28.07 }
  - imei: '352093089041825'
    serial: '1109930514'
    model: Teltonika FMB003
    firmware: 03.27.13
    company: greenway
  # Linked by the orders below.
  - { imei: '352093086371043', serial: '1102439052', model: Teltonika FMB130, firmware: 03.29.00 }
  - { imei: '352093086372587', serial: '1102439388', model: Teltonika FMB130, firmware: 03.28.07 }
  - { imei: '352093089037666', serial: '1109928140', model: Teltonika FMB003, firmware: 03.27.13 }
  - { imei: '352093086441820', serial: '1102450263', model: Teltonika FMB920, firmware: 03.28.07 }
  - { imei: '352093086129300', serial: '1102318645', model: Teltonika FMB130, firmware: 03.25.14 }
  - { imei: '352093086385118', serial: '1102441907', model: Teltonika FMB130, firmware: 03.29.00 }
  - { imei: '352093086390464', serial: '1102443576', model: Teltonika FMB130, firmware: 03.29.00 }

# An order with `work` is completed, unless `step_count` stops it partway through the guide.
orders:
  - plate: BN-774-QD
    day: -4
    time: '09:00'
    site_address: &depot Depot 2, 14 Canal Road, Manchester
    instructions: Keys are at the gatehouse.
    work: { device_serial: '1102439052' }
  - plate: BR-052-HV
    day: -3
    time: '10:30'
    carrier: ridgeway
    site_address: *depot
    instructions: This is a 24 V tractor unit. Wear a high-visibility vest in the yard.
    work:
      device_serial: '1102439388'
      values: { odometer: '412870', supply-voltage: '25.1', mounting-position: Centre console }
      note: Found an old tracker of another make behind the fuse panel. Left it with the fleet desk.
  - plate: CL-389-EZ
    day: -2
    time: '08:15'
    guide: obd-plug-in
    site_address: &dock Unit 5, Albion Dock, Salford
    work: { device_serial: '1109928140', values: { odometer: '31956' } }
  - plate: FT-907-RS
    day: -2
    time: '09:15'
    site_address: *dock
    work:
      device_serial: '1102450263'
      values:
        odometer: '126340'
        warning-lights-before: One or more are on
        existing-damage: Tyre pressure light is on. Scuff on the glovebox lid.
  - plate: CX-218-MB
    day: -1
    time: '12:30'
    site_address: *dock
    instructions: The van is back from its round at noon.
    work:
      device_serial: '1102318645'
      values: { odometer: '98215' }
      firmware_override: The office will update the firmware over the air tonight.
  - plate: DK-640-PA
    day: -1
    time: '15:15'
    carrier: meridian
    site_address: &quay 8 Quay Street, Trafford Park
    instructions: Do not switch the fridge unit off.
    work:
      device_serial: '1102441907'
      values: { odometer: '57402', mounting-position: Behind the instruments }
      note: The fridge unit ran throughout. Showed the driver which fuses belong to the tracker.
  - plate: EL-561-NG
    day: 0
    time: '08:30'
    site_address: *depot
    instructions: Keys are at the gatehouse.
    work: { device_serial: '1102443576', step_count: 4, values: { odometer: '18773' } }
  - plate: GH-482-KL
    day: 0
    time: '11:00'
    carrier: meridian
    site_address: *quay
    instructions: Ask for Łukasz at loading bay 3.
  - plate: GK-126-WA
    day: 0
    time: '14:30'
    guide: obd-plug-in
    site_address: *dock
  - plate: EM-315-TW
    day: 1
    time: '09:00'
    guide: fuel-level-sensor
    carrier: ridgeway
    site_address: *depot
    instructions: The tank is nearly empty. Use the depot's pump for the calibration.
  - plate: GP-733-JC
    day: 2
    time: '13:00'
    guide: temperature-probe
    site_address: *quay
  - plate: BR-052-HV
    day: 2
    time: '08:00'
    guide: hardwired-tracker-swap
    carrier: ridgeway
    site_address: *depot
    instructions: The tracker restarts several times a day.
  - plate: FT-907-RS
    day: 2
    time: '10:00'
    guide: hardwired-tracker-repair
    site_address: *dock
    instructions: It has not reported since the van's service.
  - plate: CL-389-EZ
    day: 2
    time: '11:00'
    guide: tracker-removal
    site_address: *dock
    instructions: The van goes back to the leasing company.
  - plate: HA-204-LX
    guide: driver-id-and-door
    site_address: *depot
    instructions: New van, not delivered yet. Claire will call with a date.
  - plate: FW-848-BE
    assignee: customer@example.com
    day: 0
    time: '17:00'
    guide: obd-plug-in
    site_address: 27 Orchard Lane, Sale
    instructions: Your tracker came by post. Its IMEI is 352093089041825.

# The entry for each requirement id, unless an order has its own.
default_values:
  odometer: '84120'
  warning-lights-before: None
  mounting-position: Behind the glovebox
  ignition-feed-checked: true
  ground-secure: true
  ground-resistance: '0.2'
  supply-voltage: '12.6'
  socket-note: Left of the steering column
  vehicle-works: true
