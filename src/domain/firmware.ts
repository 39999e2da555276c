function parseFirmware(version: string): number[] {
  return (version.match(/\d+/g) ?? []).map(Number);
}

/** Versions compare as tuples of integers padded with zeros. An unknown version is too old. */
export function isFirmwareSufficient(firmware: string | null, minFirmware: string): boolean {
  const actualParts = parseFirmware(firmware ?? '');
  if (actualParts.length === 0) return false;

  for (const [index, minimumPart] of parseFirmware(minFirmware).entries()) {
    const actualPart = actualParts[index] ?? 0;
    if (actualPart !== minimumPart) return actualPart > minimumPart;
  }
  return true;
}
