export const devices = {
  scanner: {
    title: { imei: 'Scan IMEI', serial: 'Scan serial number', vin: 'Scan VIN' },
    hint: {
      imei: 'Aim at the barcode on the tracker’s label. No barcode? Tap Read text.',
      serial: 'Aim at the barcode beside S/N. No barcode? Tap Read text.',
      vin: 'Aim at the VIN on the door pillar or windscreen. No barcode? Tap Read text.',
    },
    error: {
      no_match: 'No number was found. Move closer, avoid glare and try again, or type it.',
      recognition_failed: 'The text could not be read. Scan the barcode, or type the number.',
    },
    permission: {
      undetermined: {
        title: 'Scan instead of typing',
        message:
          'FirstFix needs the camera to read the label. The picture is read on this phone and is never uploaded.',
      },
      denied: {
        title: 'Camera access is off',
        message: 'Allow the camera in Settings, or choose a photo of the label from your gallery.',
      },
    },
    candidates: {
      title: '{{count}} numbers found',
      imei: 'Choose the one printed beside “IMEI” on this tracker.',
      serial: 'Choose the serial number, as printed on the label.',
      vin: 'Choose the one that matches this vehicle.',
    },
    gallery: 'Gallery',
    pickPhoto: 'Choose from gallery',
    readText: 'Read text',
    requestAccess: 'Continue',
    rescan: 'Scan again',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
  },
} as const;
